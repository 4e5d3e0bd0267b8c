// Cuts each weight of Inter into alphabets. A browser fetches one when it first meets a character
// in its ranges, and draws any other script with the system's fonts.
import path from 'node:path';
import subsetFont from 'subset-font';
import { BASE_URL, hashOf, readFromPackage, write } from './files.js';

const WEIGHTS = ['400Regular', '600SemiBold', '800ExtraBold'];

/** Where ranges overlap, browsers try the last first. */
const ALPHABETS = {
  'greek-cyrillic': '300-52F 1F00-1FFF',
  // With plain letters too, as a letter and its combining accent must come from one font.
  'latin-extended': '41-5A 61-7A 100-36F 1E00-1EFF 20A0-20BF',
  latin: '20-7E A0-FF 2010-2027 202F-203A 20AC 2190-2193 2212 2264-2265',
};

// Those that browsers apply by default. The rest bring hundreds of alternative glyphs.
const FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk'];

function charactersIn(range) {
  const [first, last = first] = range.split('-').map((hex) => parseInt(hex, 16));
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));
}

/** Writes the fonts into the build, and gives the CSS that declares them. */
export async function writeTextFonts(output) {
  const rules = [];
  for (const weight of WEIGHTS) {
    const family = `Inter_${weight}`;
    const whole = readFromPackage(`@expo-google-fonts/inter/${weight}/${family}.ttf`);
    for (const [alphabet, list] of Object.entries(ALPHABETS)) {
      const ranges = list.split(' ');
      const options = { targetFormat: 'woff2', keepFeatures: FEATURES, noHinting: true };
      const font = await subsetFont(whole, ranges.map(charactersIn).join(''), options);
      const file = `assets/fonts/${alphabet}/${family}.${hashOf(font)}.woff2`;
      write(path.join(output, file), font);
      rules.push(
        `@font-face { font-family: ${family}; font-display: swap; src: url("${BASE_URL}/${file}");` +
          ` unicode-range: ${ranges.map((range) => `U+${range}`)} }`,
      );
    }
  }
  return rules.join('\n');
}
