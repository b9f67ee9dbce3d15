import { createRequire } from 'node:module';
import sharp from 'sharp';

// The app's package is CommonJS to Node.
export const { DAY, NIGHT } = createRequire(import.meta.url)('../../client/src/constants/theme.ts');

/** Which of these roles' colours cover a fair patch of the screen. */
export async function painted(page, palette, roles) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const counts = new Map();
  for (let at = 0; at < pixels.length; at += 3) {
    const colour = pixels.readUIntBE(at, 3);
    counts.set(colour, (counts.get(colour) ?? 0) + 1);
  }
  return roles.filter((role) => counts.get(parseInt(palette[role].slice(1), 16)) > 150);
}
