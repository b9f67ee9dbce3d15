import { routes } from '@tds/contract';
import { conversationsOf, markRead } from '../model/chat/conversations';
import { pageOfMessages, sendMessage } from '../model/chat/messages';
import type { Controller } from './wiring';

export const chatController: Controller = ({ route, event }) => {
  route(routes.conversations, async ({ world, driver }) => ({ conversations: await conversationsOf(world, driver) }));
  route(routes.messages, ({ world, driver, params, query }) => pageOfMessages(world, driver, params.id, query));
  route(routes.markRead, ({ world, driver, params, body }) => markRead(world, driver, params.id, body.seq));
  event('message:send', async (world, driver, draft) => ({ message: await sendMessage(world, driver, draft) }));
};
