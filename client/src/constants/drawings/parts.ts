// The pieces of the Welcome scene, as SVG. The small drawings of empty screens are made of the same ones.

export interface Light {
  sky: string[];
  farHills: string;
  nearHills: string;
  lot: string;
  trailer: string;
  bulb: string;
}

const DUSK: Light = {
  sky: ['#3B2D57', '#5A4180', '#7D5BA6', '#FF8FB1', '#FFB84C'],
  farHills: '#7D5BA6',
  nearHills: '#5A4180',
  lot: '#3B2D57',
  trailer: '#F3E8FF',
  bulb: '#FFA819',
};
const DARK: Light = {
  sky: ['#0F172A', '#1F1B3D', '#2C2046', '#5A4180', '#A8587F'],
  farHills: '#3B2D57',
  nearHills: '#2C2046',
  lot: '#211A3C',
  trailer: '#9C90BC',
  bulb: '#FFE299',
};

export const lightOf = (night: boolean): Light => (night ? DARK : DUSK);

export function each<T>(items: readonly T[], draw: (item: T, index: number) => string): string {
  return items.map(draw).join('');
}

export function placed(part: string, x: number, y: number, scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${part}</g>`;
}

export const mirrored = (part: string): string => `<g transform="scale(-1 1)">${part}</g>`;

/** `stops` says how far down each of the sky's colours lies, from 0 to 1. */
export function sky({ sky: colours }: Light, width: number, height: number, stops: number[]): string {
  const shades = each(colours, (colour, at) => `<stop offset="${stops[at]}" stop-color="${colour}"/>`);
  return `<defs><linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">${shades}</linearGradient></defs>
<rect width="${width}" height="${height}" fill="url(#sky)"/>`;
}

export function stars(points: number[][]): string {
  return each(points, ([x, y], at) => `<circle cx="${x}" cy="${y}" r="${at % 2 ? 1.5 : 1}" fill="#FFF" opacity=".6"/>`);
}

export const SUN = '<circle r="42" fill="#FFE299"/>';
export const MOON = '<path d="M12 0a15 15 0 1 0 16 20A13 13 0 0 1 12 0z" fill="#FFE299"/>';

/** They stand on the origin's line, 390 wide from the origin, and roll on to both sides. */
export function hills({ farHills, nearHills }: Light): string {
  const range = (colour: string, from: number, wave: string): string =>
    `<path d="M-3120 ${from}${wave.repeat(9)}V1H-3120z" fill="${colour}"/>`;
  return (
    range(farHills, -52, 'q60-30 130 0t140 12 130-6q70 14 190 6t200-12') +
    range(nearHills, -20, 'q90-22 200 0t200-8q80-24 190-6t190 14')
  );
}

/** 302 wide, with its wheels on the ground at 94. */
export function truck({ trailer, bulb }: Light): string {
  const bulbs = each([16, 32.5, 49, 73, 89.5, 106, 131, 147.5, 164], (x, at) =>
    placed(`<circle r="6" fill="#FFD466" opacity=".4"/><circle r="2.8" fill="${bulb}"/>`, x, at % 3 === 1 ? 26 : 22),
  );
  const wheel = '<circle r="11" fill="#0B0A18"/><circle r="5.5" fill="#CBD5E1"/><circle r="2" fill="#475569"/>';
  return `<ellipse cx="150" cy="94" rx="165" ry="4" fill="#000" opacity=".35"/>
<path d="M14 66h52v10H14zM132 70h160v8H132zM112 66v18h-3v2h9v-2h-3V66z" fill="#0B0A18"/>
<rect y="6" width="180" height="60" rx="3" fill="${trailer}"/>
<path d="M0 46h180v6H0z" fill="#4ECDC4"/><path d="M0 54h180v3H0z" fill="#7D5BA6"/>
<path d="M5 63h170" stroke="#FF6B6B" stroke-width="2" stroke-dasharray="10 10"/>
<path d="M4 12q28 22 57 0 29 22 58 0 28 22 57 0" fill="none" stroke="#5A4180"/>${bulbs}
<path d="M187 74V17q0-6 6-6h14q13 1 19 16h19q3 0 4 3l5 16 38 2q5 0 5 5v21z" fill="#FF6B6B"/>
<path d="M187 56h110v4H187z" fill="#FFF1CC"/><path d="M229 32h15l4.5 14H229z" fill="#FFE299"/>
<rect x="195" y="32" width="12" height="10" rx="2" fill="#FFE299"/>
<path d="M219 76V6q0-5-5-7" fill="none" stroke="#E2E8F0" stroke-width="3.5"/>
<rect x="215.5" y="34" width="7" height="32" rx="3" fill="#CBD5E1"/>
<rect x="254" y="46" width="7" height="18" rx="3" fill="#E2E8F0"/>
<rect x="295" y="49" width="4" height="26" rx="1.5" fill="#E2E8F0"/>
<rect x="190" y="72" width="36" height="13" rx="6" fill="#CBD5E1"/>
<rect x="231" y="75" width="22" height="10" rx="2" fill="#94A3B8"/>
<path d="M259 84q3-19 19-18 14 0 16 13z" fill="#CD486B"/>
<rect x="291" y="75" width="11" height="11" rx="2" fill="#E2E8F0"/><circle cx="295" cy="67" r="3" fill="#FFE299"/>
${each([232, 238, 244], (x) => `<circle cx="${x}" cy="25.5" r="1.5" fill="#FFD466"/>`)}
${each([27, 52, 146, 171, 277], (x) => placed(wheel, x, 83))}`;
}

/** Stands on the origin, 56 high, and holds a cup to the right. One without a cap has long hair. */
function driver(shirt: string, skin: string, cap?: string): string {
  return `<path d="M-3.5 0v-20M3.5 0v-20" stroke="#517FA4" stroke-width="6" stroke-linecap="round"/>
${cap ? '' : '<path d="M-8-37v-13a7.5 7.5 0 0 1 15-1z" fill="#804C00"/>'}
<rect x="-8" y="-41" width="16" height="24" rx="6" fill="${shirt}"/>
<path d="M3-36l6 9 8-4" fill="none" stroke="${shirt}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
<rect x="16" y="-37" width="6" height="8" rx="1.5" fill="#FFF"/><circle cx="1" cy="-48" r="6" fill="${skin}"/>
${cap ? `<path d="M-5.5-49a6.5 6.5 0 0 1 13-2h5v2z" fill="${cap}"/>` : ''}`;
}

export const DRIVERS = {
  gold: driver('#FFB84C', '#9A6340', '#45B7D1'),
  teal: driver('#4ECDC4', '#D9A27A'),
  blue: driver('#86A8E7', '#C68B62', '#FF6B6B'),
};

export const GLOW =
  '<g fill="#FFB84C"><ellipse rx="92" ry="13" opacity=".13"/><ellipse rx="54" ry="8" opacity=".16"/></g>';

/** Three drivers around a grill at the origin. */
export const COOKOUT = `${GLOW}${placed(DRIVERS.gold, -66, 0)}${placed(DRIVERS.teal, -34, 2)}
${placed(mirrored(DRIVERS.blue), 42, 1)}<path d="M-2-14l-6 15M10-14l6 15" stroke="#94A3B8" stroke-width="2"/>
<path d="M-3-24q-2-7 4-11 0 4 2 4 2-3 1-8 10 7 7 15z" fill="#FFA819"/>
<path d="M-9-24h26a13 12 0 0 1-26 0z" fill="#CBD5E1"/>`;

/** The middle and the radius of a pin's head, where its icon goes. */
export interface PinHead {
  x: number;
  y: number;
  radius: number;
}

export function pin({ x, y, radius }: PinHead, fill: string): string {
  const drop = `<path d="M0 28L-14 14.3A20 20 0 1 1 14 14.3z" fill="${fill}" stroke="#FFF" stroke-width="2.4" stroke-linejoin="round"/>`;
  return placed(`<ellipse cy="28" rx="7" ry="2.4" fill="#000" opacity=".25"/>${drop}`, x, y, radius / 20);
}
