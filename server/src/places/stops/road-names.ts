/** "I 83;US 322" as signs and drivers write it: "I-83/US 322". */
export function roadName(text: string): string {
  return text.replace(/\b(?:I|Interstate)[ -]?(?=\d)/gi, 'I-').replace(/ ?; ?/g, '/');
}

/** "i83" and "us322" for "I-83 NB/US 322". */
export function roadKeys(road: string | null): string[] {
  return [...(road ?? '').toLowerCase().matchAll(/([a-z]*)[ -]?(\d+)/g)].map(
    ([, letters, number]) => letters! + number,
  );
}
