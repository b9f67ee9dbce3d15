import type { Category } from '@tds/contract';
import { CATEGORIES_BY_DAY } from '../theme';
import { COOKOUT, each, hills, lightOf, MOON, pin, placed, sky, stars, SUN, truck, type PinHead } from './parts';

/** What the truck, its pins and the drivers take up at their own size. Their origin is the middle of its lower edge. */
const STAGE = { width: 390, height: 290 };
const HORIZON = -109;
const PINS = [
  { category: 'coffee', x: -129, y: -231, radius: 22.5 },
  { category: 'cookout', x: -65, y: -249, radius: 28 },
  { category: 'walk', x: -1, y: -231, radius: 22.5 },
] as const;
// prettier-ignore
const STARS = [[300, 24], [352, 92], [268, 58], [338, 150], [374, 200], [12, 70], [190, 12], [372, 20]] as const;

export interface Frame {
  width: number;
  height: number;
  /** The height of the phone's status bar. */
  top: number;
  /** The room that the words leave free. */
  stage: { middle: number; bottom: number; width: number; height: number };
}

/** The sky and the lot fill the frame, and the rest is as large as the stage allows. */
export function welcomeScene(
  { width, height, top, stage }: Frame,
  night: boolean,
): { svg: string; pins: (PinHead & { category: Category })[] } {
  const light = lightOf(night);
  const scale = Math.min(stage.width / STAGE.width, stage.height / STAGE.height);
  const horizon = stage.bottom + HORIZON * scale;
  // The sky turns pink only below the words, which are white.
  const violetTo = Math.max(0.52, (stage.bottom - stage.height) / horizon);
  const pins = PINS.map(({ category, x, y, radius }) => ({
    category,
    x: stage.middle + x * scale,
    y: stage.bottom + y * scale,
    radius: radius * scale,
  }));
  const onStage = (part: string): string => placed(part, stage.middle, stage.bottom, scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
${sky(light, width, horizon, [0, violetTo * 0.58, violetTo, 0.625 + violetTo * 0.375, 1])}
${stars(STARS.map(([x, y]) => [(x * width) / STAGE.width, y]))}
${night ? placed(MOON, width - 58, top + 24) : onStage(placed(SUN, 141, -156))}
${onStage(placed(hills(light), -195, HORIZON))}
<rect y="${horizon}" width="${width}" height="${height}" fill="${light.lot}"/>
${onStage('<path d="M-151-82l-82 82M151-82l82 82" stroke="#FFE299" stroke-width="2" opacity=".25"/>')}
${onStage(placed(truck(light), -163, -195.5, 1.08) + placed(COOKOUT, 9, -22, 1.12))}
${each(pins, (head) => pin(head, CATEGORIES_BY_DAY[head.category].fill))}</svg>`;
  return { svg, pins };
}
