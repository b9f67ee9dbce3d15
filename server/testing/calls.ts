import { befriend } from './safety';

/** A driver with an open socket. `send` gives the acknowledgement, and `heard` the payloads of one event so far. */
export async function online(driver) {
  const socket = await driver.connect();
  return {
    ...driver,
    socket,
    send: (name, input) => socket.emitWithAck(`call:${name}`, input),
    async heard(event) {
      // An acknowledgement comes after all that was sent to this socket before it.
      await socket.emitWithAck('call:check', {});
      return socket.heard.filter(([name]) => name === event).map(([, payload]) => payload);
    },
  };
}

export async function friendsOnline(server) {
  const [ann, bo] = [await server.driver({ displayName: 'Ann' }), await server.driver({ displayName: 'Bo' })];
  await befriend(ann, bo);
  return [await online(ann), await online(bo)];
}

export const dial = (caller, callee) => caller.send('invite', { calleeId: callee.id, media: 'video' });

/** Gives `{callId}`. */
export async function ring(caller, callee) {
  return { callId: (await dial(caller, callee)).call.id };
}

export async function talk(caller, callee) {
  const call = await ring(caller, callee);
  await callee.send('accept', call);
  return call;
}

export const statesHeard = async (driver) => (await driver.heard('call:state')).map(({ state }) => state);
