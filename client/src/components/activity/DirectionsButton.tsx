import type { Point } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/shared/Button';
import { useSession } from '@/context/session';
import { openDirections } from '@/services/activities/directions';
import { coordinatesText } from '@/utils/activity-state';

/** Other systems have no app for a map link, and a browser does not tell the page that nothing opened. */
const HAS_MAPS_APP = /Android|iPhone|iPad|Macintosh/;

export function DirectionsButton({ pin }: { pin: Point }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const coordinates = coordinatesText(pin);

  async function offerCopy(): Promise<void> {
    const question = {
      title: coordinates,
      message: t('activity.copyWhy'),
      confirmLabel: t('activity.copy'),
      cancelLabel: t('common.close'),
    };
    if (!(await feedback.confirm(question))) return;
    await navigator.clipboard.writeText(coordinates);
    feedback.toast(t('activity.copied'));
  }
  function press(): void {
    const copyOnly = Platform.OS === 'web' && !HAS_MAPS_APP.test(navigator.userAgent);
    (copyOnly ? offerCopy() : openDirections(pin)).catch(() =>
      feedback.toast(t('activity.noMapsApp', { coordinates })),
    );
  }
  return <Button kind="soft" className="grow" label={t('activity.directions')} onPress={press} />;
}
