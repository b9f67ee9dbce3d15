import { KM_PER_MILE, type Place, type Point } from '@tds/contract';
// Node cannot see this package's exports by name.
import plusCodes from 'pluscodes';
import { boxAround, pointFrom } from '../geometry';
import { COMPASS, COMPASS_STEP, FARTHEST_TOWN_KM, labelOutside } from '../label';
import { wordsOf } from '../spelling';
import { findAddress } from './addresses';
import { readCoordinates } from './coordinates';
import { findTowns } from './towns';

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES},[+ ]?${DEGREES}`;
/** The marked place comes ahead of the middle of the view, and the end of a route ahead of its start. */
const IN_A_LINK = [
  `.*!3d${DEGREES}!4d${DEGREES}`,
  `.*[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `.*[?&](?:q|query|destination|daddr|coordinate|to)=(?:loc:|ll\\.)?${PAIR}`,
  `.*/${PAIR}(?:[/?]|$)`,
  `.*(?:^geo:|/@|[?&](?:ll|sll|center)=)${PAIR}`,
  `.*map=[\\d.]+/${DEGREES}/${DEGREES}`,
].map((form) => new RegExp(`^${form}`, 'i'));

const PLUS_CODE = /(?:^|[\s/])((?:[2-9CFGHJMPQRVWX]{2}){2,4})\+([2-9CFGHJMPQRVWX]{2})[2-9CFGHJMPQRVWX]*\b(.*)/i;
const OUTSIDE_TOWN = /^(\d+(?:\.\d+)?) ?(km|mi|miles?) ([NS]?[EW]?) of (.+)$/i;

/** A short code is completed from the town after it, or else from the view. */
export function readPlusCode(text: string, near?: Point): Point | undefined {
  const [, head, tail, after = ''] = PLUS_CODE.exec(text) ?? [];
  if (!head) return undefined;
  // The library completes only a code with two signs after the plus, which is good to 14 m.
  let code: string | null = `${head}+${tail}`.toUpperCase();
  if (head.length < 8) {
    const from = wordsOf(after).length > 0 ? findAddress(after, near)[0] : near;
    code = from ? plusCodes.expand(code, { latitude: from.lat, longitude: from.lng }) : null;
  }
  const middle = code === null ? null : plusCodes.decode(code);
  return middle ? readCoordinates(`${middle.latitude.toFixed(6)} ${middle.longitude.toFixed(6)}`) : undefined;
}

/** Reads the link's own text. Nothing is fetched. */
export function readLink(link: string): Point | undefined {
  const plain = link.replace(/%([2-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  for (const form of IN_A_LINK) {
    const [, lat, lng] = form.exec(plain) ?? [];
    // `geo:0,0?q=…` is how Android writes a link without a point.
    if (Number(lat) || Number(lng)) return readCoordinates(`${lat} ${lng}`);
  }
  return readPlusCode(plain);
}

/** One of our own labels, "10 km E of Deeth, NV", or the same in miles. */
export function readOwnLabel(text: string, near?: Point): Place | undefined {
  const [, length, unit = '', heading = '', name = ''] = OUTSIDE_TOWN.exec(text) ?? [];
  const direction = heading.toUpperCase();
  const km = Number(length) * (unit.toLowerCase() === 'km' ? 1 : KM_PER_MILE);
  if (!COMPASS.includes(direction) || km > FARTHEST_TOWN_KM + KM_PER_MILE) return undefined;
  const [town] = findTowns(wordsOf(name), { fit: 'start', near });
  if (!town) return undefined;
  const point = pointFrom(town, km, COMPASS.indexOf(direction) * COMPASS_STEP);
  // The box holds every pin that has this label.
  const bbox = boxAround(point, 1 + (km * COMPASS_STEP) / 2);
  return { kind: 'point', label: labelOutside(town, km, direction), ...point, bbox };
}
