import type { NameCard } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/shared/Icon';
import { useSession } from '@/context/session';
import type { Switch } from '@/services/calls/line';
import type { CallView } from '@/services/calls/view';
import { CallKey } from './CallKey';

export const MEDIA_ICONS = { audio: 'call', video: 'videocam' } as const;

const SWITCH_ICONS: Record<Switch, Record<'on' | 'off', IconName>> = {
  muted: { on: 'mic-off', off: 'mic' },
  cameraOn: { on: 'videocam', off: 'videocam-off' },
  speakerOn: { on: 'volume-high', off: 'volume-off' },
};

export function CallKeys({ call, person }: { call: CallView; person: NameCard }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useSession();
  const { phase, media } = call;
  if (phase === 'incoming')
    return (
      <>
        <CallKey kind="stop" icon="call" label={t('calls.decline')} onPress={calls.hangUp} />
        <CallKey kind="go" icon={MEDIA_ICONS[media]} label={t('calls.answer')} onPress={calls.answer} />
      </>
    );
  if (phase === 'ended')
    return (
      <>
        <CallKey
          kind="go"
          icon={MEDIA_ICONS[media]}
          label={t('calls.again')}
          onPress={() => calls.dial(person, media)}
        />
        {/* Where End call was, so that a tap which comes too late rings nobody. */}
        <CallKey kind="off" icon="close" label={t('calls.close')} onPress={() => calls.bringToFront(false)} />
      </>
    );
  const switches: Switch[] = media === 'video' ? ['muted', 'cameraOn', 'speakerOn'] : ['muted', 'speakerOn'];
  return (
    <>
      {phase !== 'elsewhere' &&
        switches.map((name) => (
          <CallKey
            key={name}
            kind={call[name] ? 'on' : 'off'}
            icon={SWITCH_ICONS[name][call[name] ? 'on' : 'off']}
            label={t(`calls.switches.${name}`)}
            checked={call[name]}
            disabled={!call.local || (name === 'cameraOn' && call.lacking === 'camera')}
            onPress={() => calls.flip(name)}
          />
        ))}
      <CallKey kind="stop" icon="call" label={t('calls.end')} onPress={calls.hangUp} />
    </>
  );
}
