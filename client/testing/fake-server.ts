import { changesSince, emptyReplica, refusals, routes } from '@tds/contract';

// What axios and Socket.IO reach under jest. The same services meet a real server in e2e/system.

export const ME = {
  id: 'me',
  email: 'rosa@example.com',
  displayName: 'Rosa',
  photoUrl: null,
  bio: '',
  interests: ['coffee'],
  truckType: null,
  visibility: 'all',
  radiusKm: 25,
  visibleUntil: null,
  role: 'driver',
  status: 'active',
  profileComplete: true,
  createdAt: '2027-01-06T12:00:00.000Z',
  revision: 0,
  hideOnDeparture: false,
  located: false,
  wideBlur: false,
  hasPrivatePlaces: false,
  privatePlacesAdded: 0,
  units: 'km',
  mailNotices: true,
  notifications: { messages: true, friends: true, activities: true },
};

/**
 * `answers` maps the name of a route or an event to its answer, or to a function of `{params, query, body}` or of the
 * payload. One that gives `refusal(code)` refuses, and one that throws loses its answer. `requests` lists what arrived.
 */
export const fakeServer: any = {
  reset: () =>
    Object.assign(fakeServer, {
      online: true,
      requests: [],
      sockets: new Set(),
      replica: emptyReplica(ME as any),
      answers: {
        catchUp: ({ query }) => ({
          ...changesSince(query.have ?? '', fakeServer.replica),
          now: new Date().toISOString(),
        }),
        settleIntent: { done: false },
      },
    }),
  requestsTo: (...names) => fakeServer.requests.filter(({ name }) => names.includes(name)),
  push: (event, payload?) => fakeServer.sockets.forEach((socket) => socket.hear(event, payload)),
  setOnline(online) {
    fakeServer.online = online;
    for (const socket of fakeServer.sockets) socket.connect();
  },
};

export const refusal = (code, more = {}) => ({ error: { code, message: refusals[code][1], ...more } });

async function answerTo(name, request) {
  if (!fakeServer.online) throw new Error('No signal');
  fakeServer.requests.push({ name, ...request });
  const answer = fakeServer.answers[name];
  return typeof answer === 'function' ? answer(request) : answer;
}

/** Each answer is held to the contract. */
export function fakeAdapter(AxiosError) {
  return async (config) => {
    const matchOf = ({ path }) => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(config.url);
    const [name, route]: any = Object.entries(routes).find(
      ([, route]) => route.method === config.method.toUpperCase() && matchOf(route),
    );
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const lost = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
    const data = await answerTo(name, { params: { ...matchOf(route).groups }, query: config.params, body }).catch(lost);
    if (data?.error)
      throw new AxiosError('Refused', '', undefined, {}, { status: refusals[data.error.code][0], data: data.error });
    return route.response && !data ? lost() : { status: 200, data: route.response?.parse(data) };
  };
}

export function fakeSocket() {
  const listeners = {};
  const socket: any = {
    active: true,
    connected: false,
    on: (event, listener) => (listeners[event] ??= new Set()).add(listener),
    off: (event, listener) => listeners[event].delete(listener),
    hear: (event, payload) => [...(listeners[event] ?? [])].forEach((listener) => listener(payload)),
    connect() {
      fakeServer.sockets.add(socket);
      socket.connected = fakeServer.online;
      socket.hear(...(socket.connected ? ['connect'] : ['disconnect', 'transport close']));
    },
    disconnect: () => (fakeServer.sockets.delete(socket), Object.assign(socket, { connected: false })),
    timeout: () => ({ emitWithAck: async (event, payload) => (await answerTo(event, payload)) ?? {} }),
  };
  return socket;
}
