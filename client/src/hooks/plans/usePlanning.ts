import type { HeldPlan, Plan, PlanFields } from '@tds/contract';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import type { ApiError } from '@/services/connection/api-error';
import { fieldsOf, isSameRun, runName } from '@/utils/run-plan';
import { useIntent } from '../intents/useIntent';
import { useReplica } from '../replica/useHeld';

/** Soonest first. */
export function useRuns(): HeldPlan[] {
  return useReplica(({ plans }) => Object.values(plans).sort((a, b) => (a.from + a.id < b.from + b.id ? -1 : 1)));
}

interface Planning {
  /** A run that the driver has already is opened, and not planned twice. */
  plan(run: PlanFields, onPlanned: (id?: string) => void, replacing?: Plan): void;
  /** Asks first. Resolves to whether the driver agreed. */
  remove(run: Plan): Promise<boolean>;
  busy: boolean;
  error?: ApiError;
}

export function usePlanning(): Planning {
  const { t } = useTranslation();
  const { replica, intents, feedback } = useSession();
  const { ask, busy, error } = useIntent('planRun', { inPlace: true });
  const held = (): Plan[] => Object.values(replica.state.getState().held!.plans);
  const heldAs = (run: PlanFields): Plan | undefined => held().find((other) => isSameRun(other, run));
  return {
    busy,
    error,
    plan(run, onPlanned, replacing) {
      const same = heldAs(run);
      if (same) return onPlanned(same.id);
      ask({ ...fieldsOf(run), replaces: replacing?.id }, async (answer) => {
        if (!answer) await replica.catchUp();
        onPlanned((answer ?? heldAs(run))?.id);
      });
    },
    async remove(run) {
      const agreed = await feedback.confirm({
        title: t('runs.deleteQuestion', { name: runName(run) }),
        message: t('runs.deleteWhy'),
        confirmLabel: t('runs.deleteYes'),
        destructive: true,
      });
      if (agreed) void intents.ask('deletePlan', { id: run.id });
      return agreed;
    },
  };
}
