import type { NameCard } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Announce } from '@/components/shared/Announce';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import type { CallView } from '@/services/calls/view';
import { statusText } from './CallStatus';

/** Stands for a hidden call. Once that is over, it says how it ended until it is tapped away. */
export function CallBar({ call, person }: { call: CallView; person: NameCard }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useSession();
  const { bottom } = useSafeAreaInsets();
  const over = call.phase === 'ended';
  const tone = over ? 'ink' : 'onChosen';
  const news = t(call.phase === 'incoming' ? 'calls.barIncoming' : 'calls.bar', {
    name: person.displayName,
    status: statusText(call),
  });
  return (
    <Tappable
      role="button"
      aria-label={over ? t('calls.closeBar', { news }) : t('calls.ongoing')}
      onPress={() => calls.bringToFront(!over)}
      className={`flex-row items-center gap-2.5 px-4 pt-3.5 active:opacity-70 ${over ? 'bg-warnSoft' : 'bg-chosen'}`}
      style={{ paddingBottom: bottom + 14 }}
    >
      <Icon name="call" tone={tone} size={20} />
      <Announce kind="caption" tone={tone} numberOfLines={2} className="flex-1">
        {news}
      </Announce>
      <Words kind="label" tone={tone}>
        {t(over ? 'calls.close' : 'calls.ongoing')}
      </Words>
    </Tappable>
  );
}
