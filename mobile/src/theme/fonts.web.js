import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** The page declares the text fonts, and shows text in the system's until they arrive. */
export const FONTS = {};

// Asked for now, they travel while the first screen is built. Any earlier, they would slow the script.
const families = new Set([...document.fonts].map(({ family }) => family));
Promise.allSettled([
  ...[...families].map((family) => document.fonts.load(`1em ${family}`)),
  MaterialCommunityIcons.loadFont(),
]);
