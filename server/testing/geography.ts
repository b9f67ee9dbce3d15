import { EARTH_RADIUS_KM, radians } from '@tds/contract';

const degrees = (angle) => (angle * 180) / Math.PI;

/** Like the contract's `travel`, but not rounded to 10 cm, so that a test can stand exactly on the edge of a label. */
export function travel(from, km, bearing = 0) {
  const [angle, lat, heading] = [km / EARTH_RADIUS_KM, radians(from.lat), radians(bearing)];
  const outward = Math.cos(angle) * Math.cos(lat) - Math.sin(angle) * Math.sin(lat) * Math.cos(heading);
  const eastward = Math.sin(angle) * Math.sin(heading);
  const up = Math.cos(angle) * Math.sin(lat) + Math.sin(angle) * Math.cos(lat) * Math.cos(heading);
  return {
    lat: degrees(Math.atan2(up, Math.hypot(outward, eastward))),
    lng: ((from.lng + degrees(Math.atan2(eastward, outward)) + 540) % 360) - 180,
  };
}
