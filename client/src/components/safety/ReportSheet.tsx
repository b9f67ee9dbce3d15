import { NewReport, REASON_LENGTH, type NamedDriver, type ReportTarget } from '@tds/contract';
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

interface Props {
  targetType: ReportTarget;
  targetId: string;
  /** Offers to block them too. That comes after the report, since a block hides what is reported. */
  author?: NamedDriver;
  onClose(): void;
}

export function ReportSheet({ targetType, targetId, author, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { intents, feedback } = useSession();
  const [alsoBlock, setAlsoBlock] = useState(false);
  const [picked, setPicked] = useState<(typeof REASONS)[number]>();
  const [details, setDetails] = useState('');
  const [tried, setTried] = useState(false);
  const reason = `${t(`safety.report.reasons.${picked ?? 'other'}`)}\n${details}`;
  const { data: report, error } = NewReport.safeParse({ targetType, targetId, reason });
  const written = details.trim() !== '';

  async function close(): Promise<void> {
    const question = {
      title: t('safety.report.discardQuestion'),
      confirmLabel: t('account.discard'),
      cancelLabel: t('account.keepEditing'),
      destructive: true,
    };
    if (!written || (await feedback.confirm(question))) onClose();
  }

  /** Both go by themselves once there is a signal, so the sheet need not wait. */
  function send(): void {
    setTried(true);
    if (!picked || !report) return;
    void intents.ask('report', { report, driver: author });
    if (author && alsoBlock) void intents.ask('block', { driver: author });
    onClose();
  }

  return (
    <Sheet title={t(`safety.report.title.${targetType}`)} guarded={written} onClose={close}>
      <ChipGroup label={t('safety.report.why')} error={tried && !picked ? t('safety.report.pickReason') : undefined}>
        {REASONS.map((reason) => (
          <Chip
            key={reason}
            label={t(`safety.report.reasons.${reason}`)}
            selected={reason === picked}
            onPress={() => setPicked(reason)}
          />
        ))}
      </ChipGroup>
      <Field
        multiline
        label={t('safety.report.details')}
        value={details}
        onChangeText={setDetails}
        max={REASON_LENGTH.max - REASON_LINE_ROOM}
        error={error?.issues[0]?.message}
      />
      {author && (
        <SettingRow
          role="switch"
          icon="ban"
          title={t('safety.report.alsoBlock', { name: author.displayName })}
          detail={alsoBlock ? t('safety.block.effect') : undefined}
          checked={alsoBlock}
          onPress={() => setAlsoBlock(!alsoBlock)}
        />
      )}
      <Words kind="caption" tone="muted">
        {t('safety.report.privacy')}
      </Words>
      <Button label={t('safety.report.send')} onPress={send} />
    </Sheet>
  );
}
