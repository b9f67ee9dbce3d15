/** The blocks of the scripts that are written from right to left, and the marks that turn text that way. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202B\u202E\u2067\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/**
 * Keeps a name in Arabic or Hebrew from reordering the sentence around it. A browser takes a sentence's direction from
 * its first letter even inside an isolate, so a left-to-right mark goes first. Other text is returned as it is.
 */
export function isolate(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200E\u2068${text}\u2069` : text;
}
