import type { NamedDriver, Report } from '@tds/contract';
import type { Loading } from '../replica/useHeld';
import { useAnswer } from '../session/useAnswer';

export function useModerationQueue(): Loading<{ reports: Report[]; suspended: NamedDriver[] }> {
  const [open, suspended] = [useAnswer('openReports', { query: {} }), useAnswer('suspensions', {})];
  return {
    data: open.data && suspended.data && { ...open.data, ...suspended.data },
    error: open.error ?? suspended.error,
    refetch: () => [open.refetch(), suspended.refetch()],
  };
}
