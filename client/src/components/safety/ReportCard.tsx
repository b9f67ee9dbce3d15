import type { Report, Verdict } from '@tds/contract';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { RoundButton } from '@/components/shared/RoundButton';
import { Tag } from '@/components/shared/Tag';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useIntent } from '@/hooks/intents/useIntent';

const VERDICTS = ['dismiss', 'remove', 'suspend'] as const;

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const ruling = useIntent('ruleOnReport', { about: ({ id }) => id === report.id });
  // Only deletion takes a name away.
  const deleted = report.author.displayName === '';
  const name = report.author.displayName || t('safety.moderation.deleted');
  const reporter = report.reporter.displayName || t('safety.moderation.deleted');
  const questions = {
    remove: {
      title: t(`safety.moderation.removeQuestion.${report.targetType}`),
      message: t('safety.moderation.removeEffect'),
    },
    suspend: deleted
      ? { title: t('safety.moderation.suspendDeletedQuestion'), message: t('safety.moderation.suspendDeletedEffect') }
      : { title: t('safety.moderation.suspendQuestion', { name }), message: t('safety.moderation.suspendEffect') },
  };

  async function rule(verdict: Verdict): Promise<void> {
    const confirmLabel = t(`safety.moderation.${verdict}`);
    if (verdict === 'dismiss' || (await feedback.confirm({ ...questions[verdict], confirmLabel, destructive: true })))
      ruling.ask({ id: report.id, verdict });
  }

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Tag label={t(`safety.moderation.target.${report.targetType}`)} />
          <Words kind="heading">{name}</Words>
        </View>
        {!deleted && (
          <RoundButton
            icon="person-outline"
            label={t('safety.moderation.openProfile')}
            onPress={() => router.push(`/driver/${report.author.id}`)}
          />
        )}
      </View>
      <View className="rounded-xl bg-sunken p-3">
        <Words>{report.evidence}</Words>
      </View>
      <View>
        <Words kind="caption" tone="muted">
          {t('safety.moderation.by', {
            name: reporter,
            ago: formatDistanceToNow(report.createdAt, { addSuffix: true }),
          })}
        </Words>
        <Words>{report.reason}</Words>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {VERDICTS.map((verdict) => (
          <Button
            key={verdict}
            kind={verdict === 'suspend' ? 'danger' : 'soft'}
            className="grow"
            label={t(`safety.moderation.${verdict}`)}
            disabled={ruling.busy}
            onPress={() => rule(verdict)}
          />
        ))}
      </View>
    </Card>
  );
}
