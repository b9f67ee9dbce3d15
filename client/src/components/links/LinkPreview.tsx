import type { LinkPreview as Preview } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/shared/Empty';
import { Gradient } from '@/components/shared/Gradient';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { placeTime, placeTimeText } from '@/utils/activity-time';
import { clockText, phoneClock } from '@/utils/time-format';

function Invitation({ title, category, startAt, timeZone }: Extract<Preview, { kind: 'activity' }>): ReactElement {
  const { t } = useTranslation();
  const { gradient, icon, mark, on } = useCategoryLook(category);
  const time = placeTime(new Date(startAt), timeZone);
  return (
    <>
      <Gradient colours={gradient} className="items-center gap-2 rounded-3xl px-5 py-8">
        <Icon name={icon} colour={mark} size={120} />
        <Words kind="label" colour={on}>
          {t(`common.categories.${category}`)}
        </Words>
        <Words kind="display" colour={on} className="text-center">
          {title}
        </Words>
        <Words kind="large" colour={on} className="text-center">
          {time ? placeTimeText(time) : t('activity.yourTime', { time: clockText(phoneClock(startAt)) })}
        </Words>
      </Gradient>
      <Words tone="muted" className="px-4 text-center">
        {t('links.activityWaits')}
      </Words>
    </>
  );
}

/** What a link shows without an account: what and when, and never where or who. */
export function LinkPreview({ preview }: { preview: Preview }): ReactElement {
  const { t } = useTranslation();
  if (preview.kind === 'activity') return <Invitation {...preview} />;
  return <Empty drawing="friends" title={t('links.driver')} hint={t('links.driverWaits')} />;
}
