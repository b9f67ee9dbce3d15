import { HOUR, routes } from '@tds/contract';
import { block, listBlocked, unblock } from '../model/safety/blocks';
import { closedChatsOf, dropOldClosedChats, ownClosedChat } from '../model/safety/closed-chats';
import { deleteAccount, eraseDueAccounts } from '../model/safety/deletion';
import { liftSuspension, listSuspended, ruleOnReport } from '../model/safety/moderation';
import { listOpenReports, listReportedTargets, openPhotoCopy } from '../model/safety/queue';
import { fileReport, reportClosedChat } from '../model/safety/reports';
import type { Controller } from './wiring';

export const safetyController: Controller = ({ route, job }) => {
  route(routes.block, ({ world, driver, body }) => block(world, driver, body.userId));
  route(routes.blocks, ({ world, driver }) => listBlocked(world, driver));
  route(routes.unblock, ({ world, driver, params }) => unblock(world, driver, params.userId));
  route(routes.report, ({ world, driver, body }) => fileReport(world, driver, body));

  route(routes.closedChats, ({ world, driver }) => closedChatsOf(world, driver.id));
  route(routes.blockClosedChat, async ({ world, driver, params }) =>
    block(world, driver, (await ownClosedChat(world, driver.id, params.id)).otherId),
  );
  route(routes.reportClosedChat, ({ world, driver, params, body }) =>
    reportClosedChat(world, driver, params.id, body.reason),
  );
  job(dropOldClosedChats, HOUR);

  route(routes.openReports, ({ world, driver, query }) => listOpenReports(world, driver, query));
  route(routes.reportedTargets, ({ world, driver, query }) => listReportedTargets(world, driver, query));
  route(routes.reportedPhoto, ({ world, driver, params }) => openPhotoCopy(world, driver, params.id, params.photoId));
  route(routes.dismissReport, ({ world, driver, params, body }) =>
    ruleOnReport(world, driver, params.id, 'dismiss', [params.id, ...(body.others ?? [])]),
  );
  route(routes.removeReported, ({ world, driver, params }) => ruleOnReport(world, driver, params.id, 'remove'));
  route(routes.suspendReported, ({ world, driver, params }) => ruleOnReport(world, driver, params.id, 'suspend'));
  route(routes.suspensions, ({ world }) => listSuspended(world));
  route(routes.liftSuspension, ({ world, driver, params }) => liftSuspension(world, driver, params.userId));

  route(routes.deleteAccount, ({ world, driver }) => deleteAccount(world, driver));
  job(eraseDueAccounts);
};
