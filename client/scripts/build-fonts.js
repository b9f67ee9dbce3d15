/**
 * Writes the browser's fonts under build/. An icon font and its glyph map keep the icons whose names stand in quotes
 * in src. A text font keeps every character, and loses its ligatures and other variants.
 */
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join, parse } = require('node:path');
const subsetFont = require('subset-font');

const SOURCE = join(__dirname, '../src');
const ICONS = join(__dirname, '../build/icons');
const TEXT = join(__dirname, '../build/fonts');
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const PREFIXES = { Ionicons: '', MaterialCommunityIcons: 'mci:' };
/** A browser refuses a font with no glyph, and both sets have this one. */
const ALWAYS = 'close';

function namesIn(text) {
  const names = text.match(/(?<=['"`])[a-z\d:-]+(?=['"`])/g) ?? [];
  // The tab bar adds this ending to the names that it holds.
  return text.includes('}-outline') ? names.flatMap((name) => [name, `${name}-outline`]) : names;
}

const quoted = new Set(
  readdirSync(SOURCE, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => namesIn(readFileSync(join(SOURCE, file), 'utf8'))),
);

async function writeSubset(folder, font, codePoints) {
  const whole = readFileSync(require.resolve(font));
  const subset = await subsetFont(whole, String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  writeFileSync(join(folder, `${parse(font).name}.woff2`), subset);
}

for (const folder of [ICONS, TEXT]) mkdirSync(folder, { recursive: true });
for (const [set, prefix] of Object.entries(PREFIXES)) {
  const all = Object.entries(require(`${VENDOR}/glyphmaps/${set}.json`));
  const glyphs = Object.fromEntries(all.filter(([name]) => name === ALWAYS || quoted.has(prefix + name)));
  writeFileSync(join(ICONS, `${set}.json`), JSON.stringify(glyphs));
  void writeSubset(ICONS, `${VENDOR}/Fonts/${set}.ttf`, Object.values(glyphs));
}
const textFonts = readFileSync(join(SOURCE, 'constants/fonts.web.ts'), 'utf8').match(/@fontsource\/.+\.woff2/g);
for (const font of textFonts) void writeSubset(TEXT, font, [...Array(0x3000).keys()]);
