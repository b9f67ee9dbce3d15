/**
 * Writes Ionicons, cut down to the icons that the app can name, to the given file. An icon counts if its name stands in
 * quotes anywhere in src, and so does its outline, which the tab bar names by adding "-outline".
 */
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const subsetFont = require('subset-font');

const SOURCE = join(__dirname, '../src');
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const codePoints = new Map(Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`)));

const used = readdirSync(SOURCE, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .flatMap((file) => readFileSync(join(SOURCE, file), 'utf8').match(/(?<=['"`])[a-z\d-]+(?=['"`])/g) ?? [])
  .flatMap((name) => [name, `${name}-outline`])
  .filter((name) => codePoints.has(name));

const whole = readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
const characters = String.fromCodePoint(...new Set(used.map((name) => codePoints.get(name))));
subsetFont(whole, characters, { targetFormat: 'woff2', noLayoutClosure: true }).then((font) => {
  mkdirSync(dirname(process.argv[2]), { recursive: true });
  writeFileSync(process.argv[2], font);
});
