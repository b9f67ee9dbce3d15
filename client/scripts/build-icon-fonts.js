/** Writes each icon font and its glyph map into build/icons, cut down to the icons whose names stand in quotes in src. */
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const SOURCE = join(__dirname, '../src');
const OUT = join(__dirname, '../build/icons');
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

mkdirSync(OUT, { recursive: true });
for (const [set, prefix] of Object.entries(PREFIXES)) {
  const all = Object.entries(require(`${VENDOR}/glyphmaps/${set}.json`));
  const glyphs = Object.fromEntries(all.filter(([name]) => name === ALWAYS || quoted.has(prefix + name)));
  writeFileSync(join(OUT, `${set}.json`), JSON.stringify(glyphs));
  const whole = readFileSync(require.resolve(`${VENDOR}/Fonts/${set}.ttf`));
  const characters = String.fromCodePoint(...Object.values(glyphs));
  subsetFont(whole, characters, { targetFormat: 'woff2', noLayoutClosure: true }).then((font) =>
    writeFileSync(join(OUT, `${set}.woff2`), font),
  );
}
