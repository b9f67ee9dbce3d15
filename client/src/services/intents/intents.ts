import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { noConnection, type ApiError } from '../connection/api-error';
import { createBackoff } from '../connection/backoff';
import type { Stop } from '../device/device';
import type { Core } from '../session/core';
import { defineStore } from '../storage/stores';
import { attempt, protects } from './attempt';
import { INTENTS, kindOf, type InputOf, type IntentName, type Outcome, type Pending } from './kinds';
import { tellOutcome } from './telling';

const Stored = z
  .object({
    kind: z.enum(Object.keys(INTENTS) as IntentName[]),
    input: z.unknown(),
    subject: z.string(),
    number: z.int(),
    phase: z.enum(['checking', 'waiting']).catch('checking'),
  })
  .refine((intent) => kindOf(intent).input.safeParse(intent.input).success);

const PENDING = defineStore<{ pending: Pending[]; last: number }>({
  name: 'intents',
  version: 1,
  schema: z.object({
    pending: z
      .array(z.unknown())
      .transform((all) => all.flatMap((one) => (Stored.safeParse(one).data as Pending) ?? [])),
    last: z.int(),
  }),
  initial: { pending: [], last: 0 },
  unsent: true,
});

type Listener<N extends IntentName> = (outcome: Outcome<N>, input: InputOf<N>) => void;

/** The changes that the driver has asked for. Each is stored before it is sent, and ends as done or refused. */
export interface Intents {
  state: StoreApi<{ pending: Pending[] }>;
  /** A second tap joins the first. While `watched` is true, a screen shows the outcome, and otherwise a toast does. */
  ask<N extends IntentName>(kind: N, input: InputOf<N>, watched?: () => boolean): Promise<Outcome<N>>;
  /** Hears every outcome of a kind, also of those asked for before a restart. */
  onOutcome<N extends IntentName>(kind: N, listener: Listener<N>): Stop;
  /** Tries now to learn a subject's outcomes. Resolves to whether they are all known. */
  resolve(subject: string): Promise<boolean>;
  run(): Stop;
}

export async function createIntents(core: Core): Promise<Intents> {
  const { device, socket, replica, queries, clock } = core;
  const state = await core.stores.open(PENDING);
  const askers = new Map<number, { resolve(outcome: Outcome): void; watched?(): boolean }[]>();
  const listeners = new Set<{ kind: IntentName; listener: Listener<IntentName> }>();
  const underWay = new Map<string, { abort: AbortController; ended: Promise<void> }>();
  const retry = createBackoff(resolveAll);
  let stopped = false;

  const queueOf = (subject: string): Pending[] => state.getState().pending.filter((one) => one.subject === subject);

  function replace(intent: Pending, ...next: Pending[]): void {
    state.setState(({ pending }) => ({
      pending: pending.flatMap((one) => (one.number === intent.number ? next : one)),
    }));
  }

  function finish(intent: Pending, outcome: Outcome): void {
    if (outcome.done) kindOf(intent).apply?.(core, outcome.answer as never, intent.input);
    replace(intent);
    for (const { kind, listener } of listeners) if (kind === intent.kind) listener(outcome, intent.input);
    const waiting = askers.get(intent.number) ?? [];
    askers.delete(intent.number);
    const watched = waiting.some((asker) => asker.watched?.());
    if (!queueOf(intent.subject).some(({ number }) => number > intent.number))
      tellOutcome(core, intent, outcome, watched);
    for (const asker of waiting) asker.resolve(outcome);
    if (outcome.done ? !kindOf(intent).apply : outcome.error.mayPass) return;
    void replica.catchUp();
    // A refusal usually means that the screen was out of date.
    if (!outcome.done) void queries.client.invalidateQueries();
  }

  /** What stands behind an unknown outcome cannot be sent now, so it waits if it protects, and otherwise fails. */
  function postpone(subject: string, error: ApiError): void {
    for (const [place, intent] of queueOf(subject).entries()) {
      if (protects(core, intent)) replace(intent, { ...intent, phase: 'waiting' });
      else if (place === 0 || intent.phase !== 'sending') replace(intent, { ...intent, phase: 'checking' });
      else finish(intent, { done: false, error: noConnection() });
    }
    retry.later(error.retryAfter);
  }

  async function work(subject: string, signal: AbortSignal): Promise<void> {
    try {
      await state.saved();
      for (let [first] = queueOf(subject); first && !stopped; [first] = queueOf(subject)) {
        const outcome = await attempt(core, first, signal);
        if (!stopped) finish(first, outcome);
        await state.saved();
      }
      if (state.getState().pending.length === 0) retry.reset();
    } catch (error) {
      if (!stopped) postpone(subject, error as ApiError);
    } finally {
      underWay.delete(subject);
    }
  }

  async function resolve(subject: string): Promise<boolean> {
    if (!underWay.has(subject)) {
      const abort = new AbortController();
      underWay.set(subject, { abort, ended: work(subject, abort.signal) });
    }
    await underWay.get(subject)?.ended;
    return queueOf(subject).length === 0;
  }

  function resolveAll(): void {
    for (const { subject } of state.getState().pending) void resolve(subject);
  }

  function ask(kind: IntentName, input: Pending['input'], watched?: () => boolean): Promise<Outcome> {
    const subject = kindOf({ kind }).subject(input);
    const { pending, last } = state.getState();
    const before = queueOf(subject).at(-1);
    const repeats = before?.kind === kind && JSON.stringify(before.input) === JSON.stringify(input);
    const intent: Pending = repeats
      ? before
      : { kind, input, subject, number: Math.max(last + 1, clock.now()), phase: 'sending' };
    const outcome = new Promise<Outcome>((resolve) =>
      askers.set(intent.number, [...(askers.get(intent.number) ?? []), { resolve, watched }]),
    );
    if (!repeats) state.setState({ pending: [...pending, intent], last: intent.number });
    const cutOff = !device.hasSignal() && !socket.link.getState().connected;
    if (cutOff && !repeats && !protects(core, intent)) finish(intent, { done: false, error: noConnection() });
    else void resolve(subject);
    return outcome;
  }

  return {
    state,
    resolve,
    ask: ask as Intents['ask'],
    onOutcome(kind, listener) {
      const entry = { kind, listener: listener as Listener<IntentName> };
      listeners.add(entry);
      return () => void listeners.delete(entry);
    },
    run() {
      const stops = [socket.onConnect(resolveAll), device.onForeground(resolveAll), retry.reset];
      resolveAll();
      return () => {
        stopped = true;
        for (const stop of stops) stop();
        for (const { abort } of underWay.values()) abort.abort();
      };
    },
  };
}
