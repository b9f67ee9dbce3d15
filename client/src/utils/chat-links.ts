import { find } from 'linkifyjs';

/** A stretch of a message. With `href` it can be tapped. */
export interface Piece {
  text: string;
  href?: string;
}

const PHONE_FORMS = [
  /tel:\+?\d[\d.-]*\d/,
  // International, North American, and national with a leading zero.
  /\+\d(?:[ .()-]{0,2}\d){7,14}/,
  /(?:1[ .-]?)?(?:\([2-9]\d\d\)|[2-9]\d\d)[ .-]?\d{3}[ .-]?\d{4}/,
  /0[1-9](?:[ .-]?\d){8,10}/,
];
/** Not when it is part of a longer code, a decimal or a time. */
const PHONE = new RegExp(
  `(?<![\\w#+-]|\\d[.,])(${PHONE_FORMS.map(({ source }) => source).join('|')})(?![\\w@]|[.:-]\\d)`,
  'i',
);

function withPhoneNumbers(text: string): Piece[] {
  // In "+44 (0)20…" the zero is not dialled.
  const dialled = (number: string): string => number.replace(/\(0\)|[^\d+]/g, '');
  return text.split(PHONE).map((part, at) => (at % 2 ? { text: part, href: `tel:${dialled(part)}` } : { text: part }));
}

/** The pieces, joined, are the message. Only `http`, `https` and `tel` become links: other schemes start other apps. */
export function piecesOf(body: string): Piece[] {
  const pieces: Piece[] = [];
  let done = 0;
  for (const { start, end, href } of find(body, 'url', { defaultProtocol: 'https' })) {
    const link = { text: body.slice(start, end), href: /^https?:\/\//i.test(href) ? lowerScheme(href) : undefined };
    pieces.push(...withPhoneNumbers(body.slice(done, start)), link);
    done = end;
  }
  return [...pieces, ...withPhoneNumbers(body.slice(done))].filter(({ text }) => text !== '');
}

/** A keyboard capitalises a message's first letter, and Android finds no app for "Https". */
function lowerScheme(href: string): string {
  return href.replace(/^\w+/, (scheme) => scheme.toLowerCase());
}
