import type { Activity } from '@tds/contract';

export const denverDinner: Activity = {
  id: 'a1',
  title: 'Dinner',
  description: '',
  category: 'meal',
  lat: 39.74,
  lng: -104.99,
  placeLabel: 'Denver, CO',
  timeZone: 'America/Denver',
  startOffsetMin: -420,
  endOffsetMin: -420,
  startAt: '2027-01-16T02:00:00.000Z',
  endAt: '2027-01-16T04:00:00.000Z',
  durationMin: 120,
  cap: null,
  state: 'scheduled',
  participantCount: 1,
  joined: true,
  hosting: true,
  distanceKm: null,
};
