import { routes } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useVisit } from '@/context/session';

function Link({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Tappable role="link" onPress={onPress} className="min-h-12 justify-center px-3 active:opacity-70">
      <Words kind="label" tone="brand">
        {label}
      </Words>
    </Tappable>
  );
}

export function SmallPrint(): ReactElement {
  const { t } = useTranslation();
  const { device, feedback } = useVisit();
  const open = ({ path }: { path: string }): void =>
    void Linking.openURL(device.serverUrl + path).catch(feedback.toastError);
  return (
    <View className="pt-1">
      <View className="-mb-2 flex-row items-center justify-center gap-2">
        <Icon name="shield-checkmark" tone="onCommonSoft" size={18} />
        <Words kind="caption" tone="muted" className="shrink">
          {t('account.promise')}
        </Words>
      </View>
      <View className="flex-row flex-wrap justify-center">
        <Link label={t('account.smallPrint.terms')} onPress={() => open(routes.termsPage)} />
        <Link label={t('account.smallPrint.privacy')} onPress={() => open(routes.privacyPage)} />
        <Link label={t('account.smallPrint.help')} onPress={() => router.push('/help')} />
      </View>
    </View>
  );
}
