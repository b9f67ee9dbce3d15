import type { Provider } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { useVisit } from '@/context/session';

const LOGOS = { apple: 'logo-apple', google: 'logo-google' } as const;

/** A way in that cannot be taken here. A tap gives the reason. Without one, a sign-in is under way. */
export function ClosedProvider({ provider, reason }: { provider: Provider; reason?: string }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useVisit();
  return (
    <Button
      kind="quiet"
      icon={LOGOS[provider]}
      label={t(`account.providers.${provider}.name`)}
      name={t(`account.providers.${provider}.action`)}
      busy={!reason}
      onPress={() => feedback.toast(reason!)}
      className="min-w-[45%] grow"
    />
  );
}
