import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';

export function DeviceHelp({ lacking }: { lacking: 'microphone' | 'camera' }): ReactElement {
  const { t } = useTranslation();
  // A page cannot open the browser's settings.
  const onPhone = Platform.OS !== 'web';
  return (
    <Card>
      <Announce role="alert" kind="strong">
        {t(`calls.lacking.${lacking}`)}
      </Announce>
      <Words tone="muted">{t(onPhone ? 'calls.allowOnPhone' : 'calls.allowInBrowser')}</Words>
      {onPhone && <Button kind="soft" label={t('calls.openSettings')} onPress={() => void Linking.openSettings()} />}
    </Card>
  );
}
