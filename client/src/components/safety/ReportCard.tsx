import type { Verdict } from '@tds/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { RoundButton } from '@/components/shared/RoundButton';
import { Tag } from '@/components/shared/Tag';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { usePending } from '@/hooks/intents/useIntent';
import type { Case } from '@/hooks/safety/useModeration';
import { useNow } from '@/hooks/useNow';
import { agoText } from '@/utils/message-time';
import { ReportedPhoto } from './ReportedPhoto';

const REASONS_AT_FIRST = 3;

/** What was reported, with each text and photo once, and then why. */
function Grounds({ reports }: Pick<Case, 'reports'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [shown, setShown] = useState(REASONS_AT_FIRST);
  const photos = new Map(
    reports.flatMap(({ id, photoUrls = [] }) => photoUrls.map((url) => [url.split('/').pop()!, id])),
  );
  return (
    <>
      {[...new Set(reports.map(({ evidence }) => evidence))].map((evidence) => (
        <View key={evidence} className="rounded-2xl rounded-tl bg-track px-3.5 py-3">
          <Words>{evidence}</Words>
        </View>
      ))}
      {photos.size > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {[...photos].map(([photoId, reportId]) => (
            <ReportedPhoto key={photoId} reportId={reportId} photoId={photoId} />
          ))}
        </View>
      )}
      {reports.slice(0, shown).map(({ id, reporter, createdAt, reason }) => (
        <View key={id}>
          <Words kind="caption" tone="muted">
            {t('safety.moderation.by', {
              name: reporter.displayName || t('safety.moderation.deleted'),
              ago: agoText(Date.parse(createdAt), now),
            })}
          </Words>
          <Words>{reason}</Words>
        </View>
      ))}
      {reports.length > shown && (
        <Button kind="plain" label={t('safety.moderation.moreReasons')} onPress={() => setShown(Infinity)} />
      )}
    </>
  );
}

interface Props {
  reported: Case;
  onRule(verdict: Verdict): void;
  onClose(): void;
}

export function ReportCard({ reported: { first, reports, count, applied }, onRule, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const pending = usePending('ruleOnReport', ({ id }) => id === first.id)?.input.verdict;
  const { author, targetType } = first;
  // Only deletion takes a name away.
  const deleted = author.displayName === '';
  const name = author.displayName || t('safety.moderation.deleted');
  const questions = {
    remove: {
      title: t(`safety.moderation.removeQuestion.${targetType}`),
      message: t('safety.moderation.removeEffect'),
    },
    suspend: deleted
      ? { title: t('safety.moderation.suspendDeletedQuestion'), message: t('safety.moderation.suspendDeletedEffect') }
      : { title: t('safety.moderation.suspendQuestion', { name }), message: t('safety.moderation.suspendEffect') },
  };

  function offer(verdict: Verdict, kind: 'quiet' | 'soft' | 'danger'): ReactElement {
    const label = t(`safety.moderation.${verdict}`);
    async function rule(): Promise<void> {
      if (
        verdict === 'dismiss' ||
        (await feedback.confirm({ ...questions[verdict], confirmLabel: label, destructive: true }))
      )
        onRule(verdict);
    }
    const busy = pending === verdict;
    return (
      <Button
        kind={kind}
        className="max-w-full grow"
        label={label}
        busy={busy}
        disabled={pending && !busy}
        onPress={rule}
      />
    );
  }

  return (
    <View role="group" aria-label={name}>
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar person={{ ...author, photoUrl: null }} size={52} />
          <View className="flex-1 gap-1">
            <Words kind="name" role="heading">
              {name}
            </Words>
            <View className="flex-row flex-wrap gap-1.5">
              <Tag label={t(`safety.moderation.target.${targetType}`)} />
              {count > 1 && <Tag kind="danger" label={t('safety.moderation.reports', { count })} />}
            </View>
          </View>
          {!deleted && (
            <RoundButton
              icon="person-outline"
              label={t('safety.moderation.openProfile')}
              onPress={() => router.push(`/driver/${author.id}`)}
            />
          )}
        </View>
        <Grounds reports={reports} />
        {applied && <Banner kind="note" message={t(`safety.moderation.applied.${applied}`)} />}
        <View className="flex-row flex-wrap gap-2">
          {applied !== 'remove' && offer('remove', 'soft')}
          {applied !== 'suspend' && offer('suspend', 'danger')}
          {applied ? (
            <Button
              kind="quiet"
              className="max-w-full grow"
              label={t('safety.moderation.done')}
              disabled={pending !== undefined}
              onPress={onClose}
            />
          ) : (
            offer('dismiss', 'quiet')
          )}
        </View>
      </Card>
    </View>
  );
}
