// Cuts the icon font and its list of names down to the icons that the app's source mentions.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { readFromPackage, write } from './files.js';
import { appSources } from './sources.js';

const PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FAMILY = 'MaterialCommunityIcons';
const QUOTED_WORD = /(?<=['"`])[a-z0-9-]+(?=['"`])/g;

/** Names to code points. Any string counts, since names reach an icon through tables and props. */
export function iconsInUse() {
  const glyphs = JSON.parse(readFromPackage(`${PACKAGE}/glyphmaps/${FAMILY}.json`));
  const mentioned = new Set(
    appSources()
      .filter((file) => /\.jsx?$/.test(file))
      .flatMap((file) => readFileSync(file, 'utf8').match(QUOTED_WORD) ?? [])
      // The tab bar names the filled icon, and draws its outline while the tab is not chosen.
      .flatMap((word) => [word, `${word}-outline`]),
  );
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => mentioned.has(name)));
}

/** metro.config.js puts these two files in place of the package's. */
export async function writeIconSubset(folder) {
  const glyphs = iconsInUse();
  const font = await subsetFont(
    readFromPackage(`${PACKAGE}/Fonts/${FAMILY}.ttf`),
    String.fromCodePoint(...Object.values(glyphs)),
    { targetFormat: 'woff2' },
  );
  write(path.join(folder, 'icons.json'), JSON.stringify(glyphs));
  write(path.join(folder, 'icons.woff2'), font);
}
