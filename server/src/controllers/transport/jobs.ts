import { MINUTE } from '@tds/contract';
import type { Logger } from 'pino';

export interface Jobs {
  add(work: () => Promise<unknown>, everyMs?: number): void;
  runAll(): Promise<void>;
  start(): Promise<void>;
  /** Waits for the runs under way. */
  stop(): Promise<void>;
}

export function createJobs(log: Logger): Jobs {
  const jobs: { work(): Promise<unknown>; everyMs: number; running?: Promise<unknown>; timer?: NodeJS.Timeout }[] = [];

  async function run(job: (typeof jobs)[number]): Promise<void> {
    job.running = job.work().catch((err: unknown) => log.error({ err }, 'job failed'));
    await job.running;
    job.running = undefined;
  }

  async function runAll(): Promise<void> {
    for (const job of jobs) {
      await job.running;
      await run(job);
    }
  }

  return {
    add: (work, everyMs = MINUTE) => void jobs.push({ work, everyMs }),
    runAll,
    async start() {
      await runAll();
      // A run that is still under way takes the next one's turn, so that a slow database does not pile them up.
      for (const job of jobs) job.timer = setInterval(() => job.running ?? run(job), job.everyMs).unref();
    },
    async stop() {
      for (const job of jobs) clearInterval(job.timer);
      await Promise.all(jobs.map((job) => job.running));
    },
  };
}
