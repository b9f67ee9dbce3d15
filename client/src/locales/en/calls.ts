export const calls = {
  missedFrom: 'Missed call from {{name}}',
} as const;
