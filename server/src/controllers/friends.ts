import { routes } from '@tds/contract';
import { answerRequest, askFriendship, askFriendshipByKey, severFriendship } from '../model/friends/friends';
import { friendsOf, pendingRequestsOf } from '../model/friends/lists';
import type { Controller } from './wiring';

export const friendsController: Controller = ({ route }) => {
  route(routes.sendFriendRequest, ({ world, driver, body }) =>
    body.key ? askFriendshipByKey(world, driver, body.key) : askFriendship(world, driver, body.toId!),
  );
  route(routes.acceptFriendRequest, ({ world, driver, params }) => answerRequest(world, driver, params.id, 'accepted'));
  route(routes.declineFriendRequest, ({ world, driver, params }) =>
    answerRequest(world, driver, params.id, 'declined'),
  );
  route(routes.cancelFriendRequest, ({ world, driver, params }) =>
    answerRequest(world, driver, params.id, 'cancelled'),
  );
  route(routes.friendRequests, ({ world, driver }) => pendingRequestsOf(world, driver));
  route(routes.friends, ({ world, driver, query }) => friendsOf(world, driver, query));
  route(routes.removeFriend, async ({ world, driver, params }) => {
    await severFriendship(world, driver.id, params.userId);
    return friendsOf(world, driver);
  });
};
