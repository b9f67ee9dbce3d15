import type { Notice } from '@tds/contract';
import { withoutActivity } from '../activities/amendments';
import type { Amendment } from '../replica/replica';

/** Lists a notice, unless all its changes were taken back, and erases an activity that it says the driver has lost. */
export function withNotice(notice: Notice): Amendment {
  const { kind, activityId, activityRemoved, changes } = notice;
  return (replica) => {
    const known = replica.notices.some(({ id, revision }) => id === notice.id && revision >= notice.revision);
    const others = replica.notices.filter(({ id }) => id !== notice.id);
    const told = known ? replica : { ...replica, notices: changes?.length === 0 ? others : [notice, ...others] };
    return activityId && (kind === 'guest_removed' || activityRemoved) ? withoutActivity(activityId)(told) : told;
  };
}
