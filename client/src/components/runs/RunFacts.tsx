import type { Plan } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useAge } from '@/hooks/replica/useHeld';
import { useNow } from '@/hooks/useNow';
import { rangeText } from '@/utils/map-filter';
import { agoText } from '@/utils/message-time';

/** A run's days and length, and how old its list is while there is no connection. */
export function RunFacts({ run }: { run: Plan }): ReactElement {
  const { t } = useTranslation();
  const { length } = useUnits();
  const [asOf, now, days] = [useAge(), useNow(), rangeText(run)];
  return (
    <View
      pointerEvents="none"
      className={`max-w-full self-start rounded-2xl px-3 py-1.5 ${asOf ? 'bg-warnSoft' : 'bg-commonSoft'}`}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name="calendar-outline" size={16} />
        <Words maxFontSizeMultiplier={1.3} kind="label" className="shrink">
          {run.km > 0 ? t('runs.facts', { days, length: length(run.km) }) : days}
        </Words>
      </View>
      {asOf !== undefined && (
        <Words maxFontSizeMultiplier={1.3} kind="caption">
          {t('common.asOf', { ago: agoText(asOf, now) })}
        </Words>
      )}
    </View>
  );
}
