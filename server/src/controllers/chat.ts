import { routes } from '@tds/contract';
import { conversationsWith, markRead, pageOfConversations } from '../model/chat/conversations';
import { pageOfMessages, sendMessage } from '../model/chat/messages';
import type { Controller } from './wiring';

export const chatController: Controller = ({ route, event }) => {
  route(routes.conversations, ({ world, driver, query }) =>
    query.personId ? conversationsWith(world, driver, query.personId) : pageOfConversations(world, driver, query),
  );
  route(routes.messages, ({ world, driver, params, query }) => pageOfMessages(world, driver, params.id, query));
  route(routes.markRead, ({ world, driver, params, body }) =>
    markRead(world, driver, { conversationId: params.id, ...body }),
  );
  event('message:send', async (world, driver, draft) => ({ message: await sendMessage(world, driver, draft) }));
  event('conversation:read', async (world, driver, mark) => {
    await markRead(world, driver, mark);
    return {};
  });
};
