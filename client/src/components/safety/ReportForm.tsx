import { countCharacters, NewReport, REASON_LENGTH } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Chip, ChipGroup } from '@/components/shared/Chip';
import { Field } from '@/components/shared/Field';
import { SettingRow } from '@/components/shared/SettingRow';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';

const REASONS = ['harassment', 'spam', 'danger', 'offensive', 'fake', 'other'] as const;
/** The chosen reason is sent on a line of its own, ahead of the details. */
const REASON_LINE_ROOM = 50;
const MOST_DETAILS = REASON_LENGTH.max - REASON_LINE_ROOM;

interface Props {
  title: string;
  /** Says what goes with the report, where the driver cannot see that. */
  note?: string;
  /** The switch that blocks as well. Without it there is none. */
  blockLabel?: string;
  onSend(reason: string, alsoBlock: boolean): void;
  onClose(): void;
}

export function ReportForm({ title, note, blockLabel, onSend, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const [alsoBlock, setAlsoBlock] = useState(false);
  const [picked, setPicked] = useState<(typeof REASONS)[number]>();
  const [details, setDetails] = useState('');
  const [tried, setTried] = useState(false);
  const written = details.trim() !== '';
  const reason = NewReport.shape.reason.safeParse(
    `${t(`safety.report.reasons.${picked ?? 'other'}`)}\n${details.trim()}`,
  );
  const fault =
    countCharacters(details) > MOST_DETAILS
      ? t('safety.report.tooLong', { max: MOST_DETAILS })
      : reason.error?.issues[0]?.message;

  async function close(): Promise<void> {
    const question = {
      title: t('safety.report.discardQuestion'),
      confirmLabel: t('account.discard'),
      cancelLabel: t('account.keepEditing'),
      destructive: true,
    };
    if (!written || (await feedback.confirm(question))) onClose();
  }

  /** A report and a block go by themselves once there is a signal, so the form need not wait. */
  function send(): void {
    setTried(true);
    if (!picked || fault || !reason.success) return;
    onSend(reason.data, alsoBlock);
    onClose();
  }

  return (
    <Sheet title={title} guarded={written} onClose={close}>
      {note && <Words tone="muted">{note}</Words>}
      <ChipGroup label={t('safety.report.why')} error={tried && !picked ? t('safety.report.pickReason') : undefined}>
        {REASONS.map((one) => (
          <Chip
            key={one}
            label={t(`safety.report.reasons.${one}`)}
            selected={one === picked}
            onPress={() => setPicked(one)}
          />
        ))}
      </ChipGroup>
      <Field
        multiline
        label={t('safety.report.details')}
        value={details}
        onChangeText={setDetails}
        max={MOST_DETAILS}
        error={fault}
      />
      {blockLabel && (
        <SettingRow
          role="switch"
          icon="ban"
          title={blockLabel}
          detail={alsoBlock ? t('safety.block.effect') : undefined}
          checked={alsoBlock}
          onPress={() => setAlsoBlock(!alsoBlock)}
        />
      )}
      <Words kind="caption" tone="muted">
        {t('safety.report.privacy')}
      </Words>
      <Button large label={t('safety.report.send')} onPress={send} />
    </Sheet>
  );
}
