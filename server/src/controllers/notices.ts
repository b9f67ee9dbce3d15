import { routes } from '@tds/contract';
import { markNoticesRead } from '../database/notices/notices';
import { dropOldNotices, latestNotices } from '../model/notices/notices';
import type { Controller } from './wiring';

export const noticesController: Controller = ({ route, job }) => {
  route(routes.notices, async ({ world, driver }) => ({ notices: await latestNotices(world, driver) }));
  route(routes.readNotices, ({ world, driver }) => markNoticesRead(world.db, driver.id));
  job(dropOldNotices);
};
