import { SECOND } from '@tds/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { Words } from '@/components/shared/Words';
import { i18next } from '@/locales';
import type { CallView } from '@/services/calls/view';

function Elapsed({ since }: { since: number }): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.max(0, Math.floor((now - since) / SECOND));
  return (
    <Words role="timer" tone="onHeader" style={{ fontVariant: ['tabular-nums'] }}>
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    </Words>
  );
}

export function statusText({ phase, outcome = 'ended', refusal }: CallView): string {
  const over = phase === 'ended' || phase === 'idle';
  return over ? (refusal ?? i18next.t(`calls.outcomes.${outcome}`)) : i18next.t(`calls.phases.${phase}`);
}

export function CallStatus({ call }: { call: CallView }): ReactElement {
  const { t } = useTranslation();
  const { phase, talkingSince, theirs } = call;
  return (
    <View className="items-center gap-1">
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Announce role="status" tone="onHeader" className="shrink text-center">
          {statusText(call)}
        </Announce>
        {phase === 'talking' && talkingSince !== undefined && <Elapsed since={talkingSince} />}
      </View>
      {theirs.muted && (
        <Words kind="caption" tone="onHeader">
          {t('calls.theyMuted')}
        </Words>
      )}
    </View>
  );
}
