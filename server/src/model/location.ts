import type { World } from './world';

export async function forgetLocation(world: World, userId: string): Promise<void> {
  await world.db.deleteFrom('locations').where('userId', '=', userId).execute();
}
