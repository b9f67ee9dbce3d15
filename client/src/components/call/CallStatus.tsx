import { SECOND } from '@tds/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Words } from '@/components/shared/Words';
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

export function CallStatus({ call }: { call: CallView }): ReactElement | null {
  const { t } = useTranslation();
  const { phase, outcome = 'ended', refusal, talkingSince, theirs } = call;
  if (phase === 'idle') return null;
  return (
    <View className="items-center gap-1">
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Words role="status" aria-live="polite" tone="onHeader" className="shrink text-center">
          {phase === 'ended' ? (refusal ?? t(`calls.outcomes.${outcome}`)) : t(`calls.phases.${phase}`)}
        </Words>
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
