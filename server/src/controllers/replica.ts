import { routes } from '@tds/contract';
import { forgetOldIntents, settleIntent } from '../model/replica/intents';
import { catchUp } from '../model/replica/replica';
import type { Controller } from './wiring';

export const replicaController: Controller = ({ route, job }) => {
  route(routes.catchUp, ({ world, driver, query }) => catchUp(world, driver, query.have ?? '', query.open ?? []));
  route(routes.settleIntent, async ({ world, driver, body }) => ({ done: await settleIntent(world, driver, body) }));
  job(forgetOldIntents);
};
