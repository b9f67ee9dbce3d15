import { routes } from '@tds/contract';
import { block, listBlocked, unblock } from '../model/safety/blocks';
import { deleteAccount, eraseDueAccounts } from '../model/safety/deletion';
import { liftSuspension, listOpenReports, listSuspended, ruleOnReport } from '../model/safety/moderation';
import { fileReport } from '../model/safety/reports';
import type { Controller } from './wiring';

export const safetyController: Controller = ({ world, route, job }) => {
  route(routes.block, ({ driver, body }) => block(world, driver, body.userId));
  route(routes.blocks, ({ driver }) => listBlocked(world, driver));
  route(routes.unblock, ({ driver, params }) => unblock(world, driver, params.userId));
  route(routes.report, ({ driver, body }) => fileReport(world, driver, body));
  route(routes.openReports, () => listOpenReports(world));
  route(routes.dismissReport, ({ driver, params }) => ruleOnReport(world, driver, params.id, 'dismiss'));
  route(routes.removeReported, ({ driver, params }) => ruleOnReport(world, driver, params.id, 'remove'));
  route(routes.suspendReported, ({ driver, params }) => ruleOnReport(world, driver, params.id, 'suspend'));
  route(routes.suspensions, () => listSuspended(world));
  route(routes.liftSuspension, ({ driver, params }) => liftSuspension(world, driver, params.userId));
  route(routes.deleteAccount, ({ driver }) => deleteAccount(world, driver));
  job(() => eraseDueAccounts(world));
};
