import { routes } from '@tds/contract';
import { block, listBlocked, unblock } from '../model/safety/blocks';
import { deleteAccount, eraseDueAccounts } from '../model/safety/deletion';
import { liftSuspension, listOpenReports, listSuspended, ruleOnReport } from '../model/safety/moderation';
import { fileReport } from '../model/safety/reports';
import type { Controller } from './wiring';

export const safetyController: Controller = ({ route, job }) => {
  route(routes.block, ({ world, driver, body }) => block(world, driver, body.userId));
  route(routes.blocks, ({ world, driver }) => listBlocked(world, driver));
  route(routes.unblock, ({ world, driver, params }) => unblock(world, driver, params.userId));
  route(routes.report, ({ world, driver, body }) => fileReport(world, driver, body));
  route(routes.openReports, ({ world }) => listOpenReports(world));
  route(routes.dismissReport, ({ world, driver, params }) => ruleOnReport(world, driver, params.id, 'dismiss'));
  route(routes.removeReported, ({ world, driver, params }) => ruleOnReport(world, driver, params.id, 'remove'));
  route(routes.suspendReported, ({ world, driver, params }) => ruleOnReport(world, driver, params.id, 'suspend'));
  route(routes.suspensions, ({ world }) => listSuspended(world));
  route(routes.liftSuspension, ({ world, driver, params }) => liftSuspension(world, driver, params.userId));
  route(routes.deleteAccount, ({ world, driver }) => deleteAccount(world, driver));
  job(eraseDueAccounts);
};
