import { routes, SECOND } from '@tds/contract';
import { sendDueMails, tidyMailQueue } from '../model/notices/mailing';
import { dropOldNotices, latestNotices, readNotices } from '../model/notices/notices';
import { unsubscribe, unsubscribePage } from '../model/notices/unsubscribing';
import type { World } from '../model/world';
import type { Controller } from './wiring';

/** A job's first run holds up the start, which a dead mail server must not do. */
function afterStart(work: (world: World) => Promise<void>): typeof work {
  let runs = 0;
  return async (world) => (runs++ > 0 ? work(world) : undefined);
}

export const noticesController: Controller = ({ route, job }) => {
  route(routes.notices, async ({ world, driver }) => ({ notices: await latestNotices(world, driver) }));
  route(routes.readNotices, ({ world, driver, body }) => readNotices(world, driver, body.seen));
  route(routes.unsubscribePage, ({ world, params }) => unsubscribePage(world, params));
  route(routes.unsubscribe, ({ world, params }) => unsubscribe(world, params));
  job(dropOldNotices);
  job(tidyMailQueue);
  job(
    afterStart((world) => sendDueMails(world, ['news'])),
    2 * SECOND,
  );
  job(
    afterStart((world) => sendDueMails(world, ['reports', 'plan', 'digest'])),
    10 * SECOND,
  );
};
