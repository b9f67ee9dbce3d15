import type { Message, Transcript } from '@tds/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stop } from '../device/device';
import type { Core } from '../session/core';

/** Past this many pages of missed messages, a conversation starts over from its end. */
const MOST_PAGES = 20;

/** A conversation on screen: the replica's latest messages, and the earlier ones for as long as it is open. */
export interface OpenChat {
  view: StoreApi<{ transcript?: Transcript }>;
  loadOlder(): Promise<void>;
  /** `onAsked` runs once the server has been asked for it. */
  run(onAsked?: () => void): Stop;
}

export function openChat({ api, socket, replica }: Core, id: string): OpenChat {
  const latest = (): Transcript | undefined => replica.state.getState().held?.transcripts[id];
  const view = createStore(() => ({ transcript: latest() }));
  /** The earlier messages may have a gap after them, or hold one that has been removed or hidden. */
  let inDoubt = true;

  const shown = (): Message[] => view.getState().transcript?.messages ?? [];
  const firstLatest = (): number => latest()?.messages[0]?.seq ?? 0;

  function show(before: Transcript | undefined): void {
    const end = latest();
    const earlier = (end?.hasOlder && before?.messages.filter(({ seq }) => seq < firstLatest())) || [];
    const whole = end && before && { messages: [...earlier, ...end.messages], hasOlder: before.hasOlder };
    view.setState({ transcript: earlier.length > 0 ? whole : end });
  }

  /** Fetches all from the first message shown up to the replica's, which includes those since the last one held. */
  async function refetchEarlier(): Promise<void> {
    const [first = Infinity, before] = [shown()[0]?.seq, firstLatest()];
    if (!inDoubt) return;
    inDoubt = false;
    if (first >= before) return;
    // After an unblock, a chat that was shown from its beginning may begin earlier.
    const from = view.getState().transcript?.hasOlder ? first : 1;
    const found: Message[] = [];
    for (let page = 0; page < MOST_PAGES; page++) {
      const query = { after: found.at(-1)?.seq ?? from - 1, before };
      const answer = await api.messages({ params: { id }, query }).catch(() => undefined);
      if (!answer) break;
      found.push(...answer.messages);
      if (answer.hasMore) continue;
      const messages = [
        ...shown().filter(({ seq }) => seq < from),
        ...found,
        ...shown().filter(({ seq }) => seq >= before),
      ];
      return show({ messages, hasOlder: view.getState().transcript?.hasOlder ?? true });
    }
    show(undefined);
  }

  function doubt({ conversationId } = { conversationId: id }): void {
    inDoubt ||= conversationId === id;
  }

  return {
    view,
    async loadOlder() {
      const before = shown()[0]?.seq;
      const { messages, hasMore } = await api.messages({ params: { id }, query: { before } });
      // If the conversation started over meanwhile, this page would leave a gap.
      if (shown()[0]?.seq === before) show({ messages: [...messages, ...shown()], hasOlder: hasMore });
    },
    run(onAsked) {
      const stops = [
        replica.include(id),
        replica.state.subscribe(({ held }, before) => {
          if (held?.transcripts[id] === before.held?.transcripts[id]) return;
          const isOneMore = latest()?.messages.at(-2) === shown().at(-1);
          inDoubt ||= !isOneMore;
          show(view.getState().transcript);
        }),
        replica.onCaughtUp(refetchEarlier),
        socket.onConnect(doubt),
        socket.onPush('messages:changed', doubt),
      ];
      show(view.getState().transcript);
      void replica.catchUp().then((done) => (done ? onAsked?.() : onAsked && stops.push(replica.onCaughtUp(onAsked))));
      return () => stops.forEach((stop) => stop());
    },
  };
}
