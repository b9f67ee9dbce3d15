import {
  COOKOUT,
  DRIVERS,
  each,
  GLOW,
  hills,
  lightOf,
  mirrored,
  MOON,
  pin,
  placed,
  sky,
  stars,
  SUN,
  truck,
  type Light,
  type PinHead,
} from './parts';

export const EMPTY_SIZE = { width: 240, height: 140 };
const HORIZON = 104;

const bubble = (fill: string): string =>
  `<path d="M-12-13h24a11 11 0 0 1 0 22H-4l-9 8 1-8a11 11 0 0 1 0-22z" fill="${fill}"/>
${each([-9, 0, 9], (x) => `<circle cx="${x}" cy="-2" r="2.4" fill="#3B2D57"/>`)}`;

const MAST = `<g fill="none" stroke="#E2E8F0" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
<path d="M-11 0L0-62 11 0M-9-10L7-22-5-34 3-44"/>
<path d="M-9-72a12 12 0 0 0 0 16M9-72a12 12 0 0 1 0 16M-16-78a21 21 0 0 0 0 28M16-78a21 21 0 0 1 0 28" opacity=".45"/></g>
<circle cy="-64" r="3.5" fill="#FF6B6B"/>`;

const ROAD = `<path d="M112 104h16l62 36H50z" fill="#0B0A18" opacity=".55"/>
<path d="M120 108v32" stroke="#FFE299" stroke-width="2" stroke-dasharray="6 5"/>`;

interface Subject {
  draw(light: Light): string;
  pin?: PinHead;
}

export const EMPTY_DRAWINGS: Record<'road' | 'map' | 'chat' | 'friends' | 'quiet' | 'signal', Subject> = {
  road: { draw: (light) => placed(truck(light), 36, 70, 0.56), pin: { x: 86, y: 42, radius: 21 } },
  map: { draw: () => ROAD, pin: { x: 120, y: 62, radius: 29 } },
  chat: {
    draw: () =>
      placed(GLOW + placed(DRIVERS.gold, -34, 0) + placed(mirrored(DRIVERS.teal), 34, 0), 120, 122, 1.05) +
      placed(bubble('#F3E8FF'), 102, 42) +
      placed(mirrored(bubble('#FFE299')), 146, 50, 0.7),
  },
  friends: { draw: () => placed(COOKOUT, 133, 122, 1.12) },
  quiet: { draw: (light) => placed(truck(light), 26, 66, 0.62) },
  signal: { draw: (light) => placed(MAST, 46, 108) + placed(truck(light), 72, 79, 0.48) },
};

export function emptySvg(subject: Subject, night: boolean): string {
  const { width, height } = EMPTY_SIZE;
  const light = lightOf(night);
  // prettier-ignore
  const overhead = stars([[28, 22], [138, 16], [164, 34], [216, 48], [58, 12]]);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
<defs><clipPath id="frame"><rect width="${width}" height="${height}" rx="32"/></clipPath></defs><g clip-path="url(#frame)">
${sky(light, width, HORIZON, [0, 0.1, 0.36, 0.78, 1])}${overhead}
${night ? placed(MOON, 186, 16, 0.75) : placed(SUN, 196, 78, 0.5)}${placed(hills(light), 0, HORIZON, 0.6)}
<rect y="${HORIZON}" width="${width}" height="${height}" fill="${light.lot}"/>
${subject.draw(light)}${subject.pin ? pin(subject.pin, '#FFD466') : ''}</g></svg>`;
}
