import type { Point } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { copyCoordinates, openDirections } from '@/services/activities/directions';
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
    if (await feedback.confirm(question)) await copyCoordinates(pin, feedback);
  }
  function press(): void {
    const copyOnly = Platform.OS === 'web' && !HAS_MAPS_APP.test(navigator.userAgent);
    (copyOnly ? offerCopy() : openDirections(pin)).catch(() =>
      feedback.toast(t('activity.noMapsApp', { coordinates })),
    );
  }
  return (
    <Tappable
      role="button"
      aria-label={t('activity.directions')}
      onPress={press}
      className="min-h-12 items-center justify-center px-3.5 active:opacity-70"
    >
      <Icon name="navigate" tone="brand" size={24} />
      <Words kind="label" tone="brand" maxFontSizeMultiplier={1.5}>
        {t('activity.directions')}
      </Words>
    </Tappable>
  );
}
