/** The positions from `from` up to, but not including, `to`. */
export type Span = [from: number, to: number];

export function firstKeyFrom(keys: string[], key: string, low = 0, high = keys.length): number {
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keys[middle]! < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function keysEqualTo(keys: string[], key: string): Span {
  const from = firstKeyFrom(keys, key);
  return [from, keys[from] === key ? firstKeyFrom(keys, `${key}\0`, from) : from];
}

export function keysStartingWith(keys: string[], start: string): Span {
  const from = firstKeyFrom(keys, start);
  return [from, keys[from]?.startsWith(start) ? firstKeyFrom(keys, `${start}\uffff`, from) : from];
}

/** Those of the sorted keys that are one dropped, swapped, wrong or extra letter away. */
export function keysOneTypoFrom(keys: string[], typed: string): Set<string> {
  const found = new Set<string>();
  for (let at = 0; at <= typed.length; at++) {
    const [head, tail] = [typed.slice(0, at), typed.slice(at)];
    const [from, to] = keysStartingWith(keys, head);
    // No key starts like this, so the typo has been passed.
    if (from === to) break;
    const attempt = (key: string): unknown => keys[firstKeyFrom(keys, key, from, to)] === key && found.add(key);
    attempt(head + tail.slice(1));
    attempt(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      attempt(head + letter + tail);
      attempt(head + letter + tail.slice(1));
    }
  }
  found.delete(typed);
  return found;
}
