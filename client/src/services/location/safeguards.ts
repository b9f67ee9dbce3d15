import { line, Point, type Me } from '@tds/contract';
import { z } from 'zod';
import { ME_KEY, queryClient } from '../queries';
import { vault } from '../vault';

export const PLACE_NAME_LENGTH = { min: 1, max: 20 } as const;
export const PlaceName = line(PLACE_NAME_LENGTH);

const PrivatePlace = z.object({ id: z.string(), name: z.string(), centre: Point });
export type PrivatePlace = z.infer<typeof PrivatePlace>;

/** Kept per account in the phone's secure store, so that signing out never weakens them. The server knows of neither. */
const Safeguards = z.object({ wideBlur: z.boolean(), places: z.array(PrivatePlace) });
export type Safeguards = z.infer<typeof Safeguards>;

function keyOf(accountId = queryClient.getQueryData<Me>(ME_KEY)?.id): string {
  if (!accountId) throw new Error('Safeguards belong to a signed-in account');
  return `safeguards.${accountId}`;
}

/** Throws when the store cannot be read: taking that for "no private places" would send a point from inside one. */
export async function readSafeguards(): Promise<Safeguards> {
  const text = await vault.get(keyOf());
  return text ? Safeguards.parse(JSON.parse(text)) : { wideBlur: false, places: [] };
}

export async function changeSafeguards(change: (current: Safeguards) => Partial<Safeguards>): Promise<void> {
  const key = keyOf();
  const current = await readSafeguards();
  await vault.set(key, JSON.stringify({ ...current, ...change(current) }));
}

/** For an account that is being deleted. */
export function forgetSafeguards(accountId: string): Promise<void> {
  return vault.remove(keyOf(accountId));
}
