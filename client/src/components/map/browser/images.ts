/** The map's few pictures are drawn when it first needs them, from their names. */
import { DAY, FONTS } from '@/constants/theme';

const SHARPNESS = 3;
const SHIELD = { side: 32, outline: 'M4 2Q10 5 16 2Q22 5 28 2Q31 7 30 15Q29 26 16 31Q3 26 2 15Q1 7 4 2Z' };
const PLATE = 'M6 5H26Q30 5 30 9V25Q30 29 26 29H6Q2 29 2 25V9Q2 5 6 5Z';

const penFor = (width: number, height: number): CanvasRenderingContext2D =>
  Object.assign(document.createElement('canvas'), { width, height }).getContext('2d')!;

function drawDot(colour: string, room: number): ImageData {
  const side = room * SHARPNESS;
  const pen = penFor(side, side);
  pen.fillStyle = colour;
  pen.arc(side / 2, side / 2, 2 * SHARPNESS, 0, 2 * Math.PI);
  pen.fill();
  return pen.getImageData(0, 0, side, side);
}

function drawShield(country: string, number: string): ImageData {
  const stretch = number.length > 2 ? 1.25 : 1;
  const [width, height] = [SHIELD.side * stretch * SHARPNESS, SHIELD.side * SHARPNESS];
  const pen = penFor(width, height);
  const outline = new Path2D(country === 'US' ? SHIELD.outline : PLATE);
  pen.save();
  pen.scale(SHARPNESS * stretch, SHARPNESS);
  pen.fillStyle = DAY.shield;
  pen.fill(outline);
  if (country === 'US') {
    Object.assign(pen, { fillStyle: DAY.shieldCrown, globalCompositeOperation: 'source-atop' });
    pen.fillRect(0, 0, SHIELD.side, 10);
  }
  Object.assign(pen, { strokeStyle: DAY.onShield, lineWidth: 1.5, globalCompositeOperation: 'source-over' });
  pen.stroke(outline);
  pen.restore();
  Object.assign(pen, { fillStyle: DAY.onShield, textAlign: 'center', font: `${13 * SHARPNESS}px ${FONTS.strong}` });
  pen.fillText(number, width / 2, (country === 'US' ? 23.5 : 21.5) * SHARPNESS);
  return pen.getImageData(0, 0, width, height);
}

/** `shield:US:80`, `dot:COLOUR:6`, or `blank:48:72`, which keeps names and shields from under a marker of that size. */
export function drawImage(name: string): [ImageData, { pixelRatio: number }] {
  const [kind, first = '', second = ''] = name.split(':');
  if (kind === 'shield') return [drawShield(first, second), { pixelRatio: SHARPNESS }];
  if (kind === 'dot') return [drawDot(first, Number(second)), { pixelRatio: SHARPNESS }];
  return [new ImageData(Number(first), Number(second)), { pixelRatio: 1 }];
}
