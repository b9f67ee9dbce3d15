import { READ_MARK_INTERVAL } from '@tds/contract';
import { z } from 'zod';
import type { ApiError } from '../connection/api-error';
import type { Stop } from '../device/device';
import type { Core } from '../session/core';
import { defineStore } from '../storage/stores';
import { findChat, withReadMark } from './amendments';

/** How far the driver has read each conversation, where the server has not been told yet. */
const UNTOLD = defineStore({ name: 'read-marks', version: 1, schema: z.record(z.string(), z.int()), initial: {} });

export interface Reading {
  /** Shows at once on this phone. The server hears of it a few seconds later, or when there is a signal. */
  markRead(conversationId: string, seq: number): void;
  tellNow(): void;
  run(): Stop[];
}

export async function createReading({ stores, socket, replica }: Core): Promise<Reading> {
  const untold = await stores.open<Record<string, number>>(UNTOLD);
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function tell(conversationId: string, seq: number): Promise<void> {
    const failure = await socket.emit('conversation:read', { conversationId, seq }).then(
      () => undefined,
      (error: ApiError) => error,
    );
    const { [conversationId]: latest, ...others } = untold.getState();
    if (!failure?.mayPass && latest === seq) untold.setState(others, true);
  }

  /** In a busy group, a mark for each message from each reader would cost far more than the messages. */
  function tellNow(): void {
    const marks = socket.link.getState().connected ? Object.entries(untold.getState()) : [];
    clearTimeout(pause);
    pause = marks.length > 0 ? setTimeout(tellNow, READ_MARK_INTERVAL) : undefined;
    for (const mark of marks) void tell(...mark);
  }

  return {
    tellNow,
    markRead(id, seq) {
      if (seq <= (findChat(replica.state.getState().held, id)?.readSeq ?? Infinity)) return;
      untold.setState({ [id]: seq });
      replica.amend(withReadMark(id, seq));
      if (!pause) tellNow();
    },
    run: () => [
      () => clearTimeout(pause),
      socket.onConnect(tellNow),
      replica.onCaughtUp(() =>
        Object.entries(untold.getState()).forEach((mark) => replica.amend(withReadMark(...mark))),
      ),
    ],
  };
}
