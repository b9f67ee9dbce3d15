import { MeChanges, MINUTE, Point, Visibility, type Me } from '@tds/contract';
import { z } from 'zod';
import { i18next } from '@/locales';
import { applyMe } from '../accounts/intents';
import { defineIntent } from '../intents/intent';
import type { Core } from '../session/core';

export const VisibilityChange = MeChanges.pick({
  visibility: true,
  radiusKm: true,
  visibleForMin: true,
  hideOnDeparture: true,
  wideBlur: true,
}).extend({
  /** The end that `visibleForMin` meant at the tap, by the server's clock. */
  until: z.number().optional(),
});
export type VisibilityChange = z.infer<typeof VisibilityChange>;

/** True if the change lets nobody find the driver, for longer or more closely, who could not already. */
export function narrows(change: VisibilityChange, me: Me): boolean {
  const { visibility = me.visibility, radiusKm = me.radiusKm, visibleForMin, until = Infinity } = change;
  const reach = (mode: Visibility): number => Visibility.options.indexOf(mode);
  return (
    change.visibility === 'hidden' ||
    (reach(visibility) <= reach(me.visibility) &&
      radiusKm <= me.radiusKm &&
      (visibleForMin === undefined || until <= (me.visibleUntil ? Date.parse(me.visibleUntil) : Infinity)) &&
      change.hideOnDeparture !== false &&
      change.wideBlur !== false)
  );
}

function refreshDistances({ queries }: Core): void {
  queries.refresh('nearby', 'getPerson', 'friends', 'findActivities', 'getActivity');
}

export const locationIntents = {
  changeVisibility: defineIntent({
    input: VisibilityChange,
    subject: () => 'visibility',
    protects: narrows,
    send(api, { until: _, ...body }, { waitedMs }) {
      if (!body.visibleForMin) return api.updateMe({ body });
      // A timer counts from the tap, however long it has waited for a signal.
      const visibleForMin = body.visibleForMin - Math.floor(waitedMs / MINUTE);
      return api.updateMe({ body: visibleForMin > 0 ? { ...body, visibleForMin } : { visibility: 'hidden' } });
    },
    apply: applyMe,
    name: ({ visibility }) => i18next.t(visibility === 'hidden' ? 'privacy.status.hideMe' : 'privacy.status.change'),
  }),
  tellOfPlaces: defineIntent({
    input: MeChanges.pick({ hasPrivatePlaces: true, privatePlaceAdded: true, wideBlur: true }),
    subject: () => 'safeguards',
    protects: ({ hasPrivatePlaces }) => hasPrivatePlaces !== false,
    send: (api, body) => api.updateMe({ body }),
    apply: applyMe,
  }),
  /** The point is the centre of a square. */
  reportLocation: defineIntent({
    input: Point,
    subject: () => 'location',
    protects: false,
    send: (api, body) => api.reportLocation({ body }),
    apply(core) {
      core.replica.amend((replica) => ({ ...replica, me: { ...replica.me, located: true } }));
      refreshDistances(core);
    },
  }),
  /** It has no `apply`, since another device may have sent a point since: only the server can say that none is held. */
  withdrawLocation: defineIntent({
    input: z.object({}),
    subject: () => 'location',
    protects: true,
    send: (api) => api.withdrawLocation(),
  }),
};
