export const RISE_POINTS = 12;
export const BREATH = { ms: 900, opacity: 0.5 };
