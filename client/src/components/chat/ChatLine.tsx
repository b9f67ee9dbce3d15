import { DAY, type Message } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useUnits } from '@/hooks/accounts/useUnits';
import type { Line } from '@/services/chat/lines';
import { unsentText, type Unsent } from '@/services/chat/outbox';
import { dayText, hourText, phoneClock } from '@/utils/time-format';
import { MessageText } from './MessageText';

const FACE = 36;
const BUBBLES = {
  own: { surface: 'rounded-br-md bg-ownBubble', tone: 'onOwnBubble', note: 'onOwnBubble' },
  failed: { surface: 'rounded-br-md bg-dangerSoft', tone: 'ink', note: 'danger' },
  theirs: { surface: 'rounded-tl-md border border-line bg-surface', tone: 'ink', note: 'muted' },
} as const;

interface BubbleProps {
  look: keyof typeof BUBBLES;
  name?: string;
  body: string;
  footnote: string;
  onHold(): void;
}

function Bubble({ look, name, body, footnote, onHold }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { surface, tone, note } = BUBBLES[look];
  return (
    <Tappable
      repeatable
      onLongPress={onHold}
      accessibilityHint={t('social.chat.holdHint')}
      accessibilityActions={[{ name: 'longpress', label: t('social.chat.options') }]}
      onAccessibilityAction={onHold}
      className={`max-w-[80%] rounded-[20px] px-3.5 py-2.5 active:opacity-70 ${surface}`}
    >
      {name && (
        <Words kind="label" tone="brand">
          {name}
        </Words>
      )}
      <View className="flex-row flex-wrap items-end gap-x-2.5">
        <MessageText body={body} tone={tone} onHold={onHold} />
        <Words kind="caption" tone={note} className="ml-auto">
          {footnote}
        </Words>
      </View>
    </Tappable>
  );
}

function UnsentLine({ message, onHold }: { message: Unsent; onHold(): void }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const { clientId, body, status, refusal } = message;
  const failed = status === 'failed';
  return (
    <View className="items-end">
      <Bubble look={failed ? 'failed' : 'own'} body={body} footnote={refusal ?? unsentText(message)} onHold={onHold} />
      {failed && (
        <View className="flex-row">
          <Button kind="plain" label={t('social.chat.discard')} onPress={() => outbox.drop(clientId)} />
          <Button kind="plain" icon="refresh" label={t('common.retry')} onPress={() => outbox.retry(clientId)} />
        </View>
      )}
    </View>
  );
}

const timeOf = ({ sentAt }: Message): string => hourText(phoneClock(sentAt));

/** The server's line about a change. It has no bubble, so that no message can pass for one. */
function SystemLine({ message }: { message: Message }): ReactElement {
  const units = useUnits();
  return (
    <View role="note" className="my-1 flex-row items-center gap-2.5 rounded-2xl bg-warnSoft px-3.5 py-2.5">
      <Icon name="megaphone" size={20} />
      <Words className="flex-1">{units.place(message.body)}</Words>
      <Words kind="caption" tone="muted">
        {timeOf(message)}
      </Words>
    </View>
  );
}

function DayMark({ day, now }: { day: string; now: number }): ReactElement {
  const { t } = useTranslation();
  const named = (['today', 'yesterday'] as const).find((_, ago) => phoneClock(now - ago * DAY).startsWith(day));
  return (
    <Words kind="label" tone="muted" className="pb-3 pt-1 text-center">
      {named ? t(`social.chat.${named}`) : dayText(day)}
    </Words>
  );
}

interface Props {
  line: Line;
  now: number;
  /** In a group, each writer is named. */
  named: boolean;
  photoOf(driverId: string): string | null;
  onHold(line: Line): void;
}

export function ChatLine({ line, now, named, photoOf, onHold }: Props): ReactElement {
  const { kind, message, day, follows } = line;
  const hold = (): void => onHold(line);
  return (
    <View className={`px-4 ${follows ? 'pt-1' : 'pt-3'}`}>
      {day && <DayMark day={day} now={now} />}
      {kind === 'system' && <SystemLine message={message} />}
      {kind === 'unsent' && <UnsentLine message={message} onHold={hold} />}
      {kind === 'own' && (
        <View className="items-end">
          <Bubble look="own" body={message.body} footnote={timeOf(message)} onHold={hold} />
        </View>
      )}
      {kind === 'theirs' && (
        <View className="flex-row items-start gap-2">
          <View style={{ width: FACE }}>
            {!follows && (
              <Avatar person={{ displayName: message.senderName, photoUrl: photoOf(message.senderId) }} size={FACE} />
            )}
          </View>
          <Bubble
            look="theirs"
            name={named && !follows ? message.senderName : undefined}
            body={message.body}
            footnote={timeOf(message)}
            onHold={hold}
          />
        </View>
      )}
    </View>
  );
}
