import type { Point } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/shared/Button';
import { openDirections } from '@/services/directions';
import { confirm, toast } from '@/services/feedback';
import { coordinatesText } from '@/utils/activity-state';

/** Other systems have no app for a map link, and a browser does not tell the page that nothing opened. */
const HAS_MAPS_APP = /Android|iPhone|iPad|Macintosh/;

export function DirectionsButton({ pin }: { pin: Point }): ReactElement {
  const { t } = useTranslation();
  const coordinates = coordinatesText(pin);

  async function offerCopy(): Promise<void> {
    const question = {
      title: coordinates,
      message: t('activity.copyWhy'),
      confirmLabel: t('activity.copy'),
      cancelLabel: t('common.close'),
    };
    if (!(await confirm(question))) return;
    await navigator.clipboard.writeText(coordinates);
    toast(t('activity.copied'));
  }
  function press(): void {
    const copyOnly = Platform.OS === 'web' && !HAS_MAPS_APP.test(navigator.userAgent);
    (copyOnly ? offerCopy() : openDirections(pin)).catch(() => toast(t('activity.noMapsApp', { coordinates })));
  }
  return <Button kind="soft" className="grow" label={t('activity.directions')} onPress={press} />;
}
