const keyValues = (held) => ({
  get: async (key) => held[key] ?? null,
  set: async (key, value) => void (held[key] = value),
  remove: async (key) => void delete held[key],
  keys: async () => Object.keys(held),
});

function happening() {
  const listeners = new Set<any>();
  const on = (listener) => (listeners.add(listener), () => void listeners.delete(listener));
  return [on, (value?) => [...listeners].forEach((listener) => listener(value))] as const;
}

/** A phone in memory, which outlives the app's restarts. A test moves it, and sets its clock, by its fields. */
export function testDevice(own = {}) {
  const [onForeground, foreground] = happening();
  const [onSignal, signal] = happening();
  const [onVaultChange, vaultChanged] = happening();
  const [stored, secrets] = [{}, {}];
  const device: any = {
    at: null,
    errorKm: 0.01,
    access: 'granted',
    clockAheadMs: 0,
    foreground: true,
    signal: true,
    stored,
    secrets,
    vaultChanged,
    comeToFront: () => foreground((device.foreground = true)),
    setSignal: (has) => signal((device.signal = has)),

    serverUrl: 'http://127.0.0.1:1',
    storage: keyValues(stored),
    vault: { ...keyValues(secrets), sealed: true, onChange: (_, listener) => onVaultChange(listener) },
    positioning: {
      access: async () => device.access,
      ask: async () => device.access,
      fix: async () => device.at && { ...device.at, errorKm: device.errorKm },
    },
    calls: {},
    now: () => Date.now() + device.clockAheadMs,
    uptime: () => Date.now(),
    random: Math.random,
    inForeground: () => device.foreground,
    onForeground,
    hasSignal: () => device.signal,
    onSignal,
    ...own,
  };
  return device;
}
