import { useInfiniteQuery } from '@tanstack/react-query';
import type { NamedDriver, Report, ReportedTarget, Verdict } from '@tds/contract';
import { useEffect, useState } from 'react';
import { useSession } from '@/context/session';
import { useWatched } from '../intents/useIntent';
import type { Loading } from '../replica/useHeld';
import type { More } from '../replica/useLaterPages';
import { useAnswer } from '../session/useAnswer';

const CARDS_A_PAGE = 20;

/** One card of the queue. A verdict on its oldest report, `first`, holds for all that the card has. */
export interface Case extends ReportedTarget {
  first: Report;
  /** Remove or Suspend has been applied. The card stays, so that the other can follow. */
  applied?: Exclude<Verdict, 'dismiss'>;
}

interface Queue extends Loading<{ cases: Case[]; suspended: NamedDriver[] }> {
  more: More;
  rule(one: Case, verdict: Verdict): Promise<void>;
  /** Puts away a card that needs no second verdict. */
  close(one: Case): void;
}

export function useModerationQueue(): Queue {
  const { api, replica, queries, intents, feedback } = useSession();
  const watched = useWatched();
  const suspensions = useAnswer('suspensions', {});
  const open = useInfiniteQuery({
    queryKey: ['reportedTargets'],
    queryFn: ({ pageParam: cursor, signal }) => api.reportedTargets({ query: { limit: CARDS_A_PAGE, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    gcTime: 0,
  });
  useEffect(
    () =>
      replica.state.subscribe(
        ({ held }, before) => held?.openReports !== before.held?.openReports && queries.refresh('reportedTargets'),
      ),
    [replica, queries],
  );

  // What this moderator has ruled on, by report. Null is done with, whatever an older page still says.
  const [ruled, setRuled] = useState<Record<string, Case | null | undefined>>({});
  const note = ({ first }: Case, now?: Case | null): void => setRuled((all) => ({ ...all, [first.id]: now }));

  async function rule(one: Case, verdict: Verdict): Promise<void> {
    note(one, one);
    const others = one.reports.slice(1).map(({ id }) => id);
    const outcome = await intents.ask('ruleOnReport', { id: one.first.id, verdict, others }, watched);
    if (outcome.done) return note(one, verdict === 'dismiss' || one.applied ? null : { ...one, applied: verdict });
    note(one, one.applied && one);
    if (watched()) feedback.toastError(outcome.error);
  }

  const waiting = (open.data?.pages ?? [])
    .flatMap(({ targets }) => targets.map((target): Case => ({ ...target, first: target.reports[0]! })))
    .filter(({ first }) => ruled[first.id] === undefined);
  const cases = [...Object.values(ruled).flatMap((one) => one ?? []), ...waiting].sort(
    (one, other) => Date.parse(one.first.createdAt) - Date.parse(other.first.createdAt),
  );
  return {
    data: open.data && suspensions.data && { cases, ...suspensions.data },
    error: open.error ?? suspensions.error,
    refetch: () => queries.refresh('reportedTargets', 'suspensions'),
    more: { load: open.hasNextPage ? () => void open.fetchNextPage() : undefined, loading: open.isFetchingNextPage },
    rule,
    close: (one) => note(one, null),
  };
}
