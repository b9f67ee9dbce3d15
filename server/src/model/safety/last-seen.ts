import { findBlock } from '../../database/safety/blocks';
import { findClosedChat } from '../../database/safety/closed-chats';
import { findReadersOf } from '../../database/safety/holders';
import { Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import { describePeople, openPerson } from '../people/people';
import type { World } from '../world';
import { reportableSince } from './closed-chats';

export function unlessNotFound<T>(opening: Promise<T>): Promise<T | undefined> {
  return opening.catch((error: unknown) => {
    if (error instanceof Refusal && error.problem.code === 'not_found') return undefined;
    throw error;
  });
}

/** A hidden driver may write in a group chat and leave. Their profile then closes, but their messages stay. */
async function nameOnMessages(world: World, viewer: Driver, userId: string): Promise<string | undefined> {
  if ((await findReadersOf(world.db, userId, [viewer.id])).length === 0) return undefined;
  const [writer] = await describePeople(world, viewer, [userId]);
  return writer?.displayName;
}

/** A driver can block or report whoever has such a name for them. Anybody else is the 404 of an unknown id. */
export async function nameLastSeen(world: World, viewer: Driver, otherId: string): Promise<string> {
  const name =
    (await findBlock(world.db, viewer.id, otherId))?.nameSeen ??
    (await unlessNotFound(openPerson(world, viewer, otherId)))?.displayName ??
    (await nameOnMessages(world, viewer, otherId)) ??
    (await findClosedChat(world.db, { userId: viewer.id, otherId }, reportableSince(world)))?.nameSeen;
  if (name === undefined) throw new Refusal('not_found');
  return name;
}
