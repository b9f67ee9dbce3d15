import type { NamedDriver, ReportTarget } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { ReportForm } from './ReportForm';

interface Props {
  targetType: ReportTarget;
  targetId: string;
  /** Offers to block them too. That comes after the report, since a block hides what is reported. */
  author?: NamedDriver;
  onClose(): void;
}

/** Mount it outside whatever shows the target, which can vanish while the driver writes. */
export function ReportSheet({ targetType, targetId, author, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { intents } = useSession();
  function send(reason: string, alsoBlock: boolean): void {
    void intents.ask('report', { report: { targetType, targetId, reason }, driver: author });
    if (author && alsoBlock) void intents.ask('block', { driver: author });
  }
  return (
    <ReportForm
      title={t(`safety.report.title.${targetType}`)}
      blockLabel={author && t('safety.report.alsoBlock', { name: author.displayName })}
      onSend={send}
      onClose={onClose}
    />
  );
}
