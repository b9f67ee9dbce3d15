import { Point } from '@tds/contract';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Captures a sign, degrees, minutes, seconds and a hemisphere. */
const angle = (hemispheres: string): string =>
  String.raw`([-+]?)(${NUMBER})(?: ?[°º](?: ?(${NUMBER})['′’])?(?: ?(${NUMBER})["″”])?)?(?: ?([${hemispheres}]))?`;
const PAIR = new RegExp(String.raw`^\(? ?${angle('NS')}(?: ?[,;] ?| )${angle('EW')} ?\)?$`, 'i');

function degreesOf([sign, degrees, minutes = '0', seconds = '0', hemisphere = '']: (string | undefined)[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || /[SW]/i.test(hemisphere) ? -size : size;
}

function inUsualForm(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/^([NS]) ?(\d[^ ,;]*(?:[ ,]\d[^ ,;]*)*)[ ,;]+([EW]) ?(\d.*)$/i, '$2 $1; $4 $3')
    .replace(/^([^\d.]*\d+),(\d+[^\d.]+\d+),(\d+[^\d.]*)$/, '$1.$2.$3');
}

/** Latitude then longitude: `41.618, -90.781`, `41,618, -90,781`, `N41.618 W90.781` or `41°37'05"N 90°46'52"W`. */
export function readCoordinates(text: string): Point | undefined {
  const parts = PAIR.exec(inUsualForm(text));
  if (!parts) return undefined;
  return Point.safeParse({ lat: degreesOf(parts.slice(1, 6)), lng: degreesOf(parts.slice(6)) }).data;
}
