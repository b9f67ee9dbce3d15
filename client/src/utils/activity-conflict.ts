import type { ActivityDetail } from '@tds/contract';
import { i18next } from '@/locales';
import { durationText, placeTimeText, startOf } from './activity-time';

function factsOf(activity: ActivityDetail): string[] {
  const { title, placeLabel, durationMin, category, description, cap, audience, meetingNote = '' } = activity;
  const places = cap === null ? i18next.t('activity.capHint') : i18next.t('activity.places', { cap });
  const kind = i18next.t(`common.categories.${category}`);
  const who = i18next.t(`activity.audiences.${audience}`);
  const when = [placeTimeText(startOf(activity)), durationText(durationMin)];
  const words = [description || i18next.t('activity.noDescription'), meetingNote || i18next.t('activity.noNote')];
  return [title, ...when, placeLabel, kind, places, who, ...words];
}

/** Tells a host what another device of theirs has changed. */
export function conflictText(before: ActivityDetail, now: ActivityDetail): string {
  const known = factsOf(before);
  const moved = before.lat !== now.lat || before.lng !== now.lng;
  const changed = factsOf(now).filter((fact, at) => fact !== known[at] || (moved && fact === now.placeLabel));
  return i18next.t('activity.conflict', { changes: changed.join(' · ') });
}
