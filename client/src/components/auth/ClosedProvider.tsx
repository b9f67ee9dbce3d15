import type { Provider } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Words } from '@/components/shared/Words';

const LOGOS = { apple: 'logo-apple', google: 'logo-google' } as const;

/** A way in that cannot be taken just now, with the reason. Without one, a sign-in is under way. */
export function ClosedProvider({ provider, reason }: { provider: Provider; reason?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <Button
        disabled
        kind="soft"
        icon={LOGOS[provider]}
        label={t(`account.providers.${provider}.action`)}
        busy={!reason}
        onPress={() => {}}
      />
      {reason && (
        <Words kind="caption" tone="muted" className="text-center">
          {reason}
        </Words>
      )}
    </View>
  );
}
