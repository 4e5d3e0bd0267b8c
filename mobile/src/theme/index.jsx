import { vars } from 'nativewind';
import { useColorScheme, View } from 'react-native';
import palettes from './palettes.json';

const variablesOf = (palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([role, value]) => [`--${role}`, value])));

const VARIABLES = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) };

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** Colour values, for what cannot take a class: icons, charts and other libraries' props. */
export const useColours = () => palettes[useScheme()];

/** Gives the semantic classes their values. On the web a modal leaves the tree and needs its own. */
export function ThemeScope(props) {
  return <View style={VARIABLES[useScheme()]} {...props} />;
}

export const classes = (...names) => names.filter(Boolean).join(' ');

/** Each tone as a text colour and as the pale ground that goes behind it. */
export const TONES = {
  ink: { text: 'text-ink', tint: 'bg-quiet-tint' },
  quiet: { text: 'text-quiet', tint: 'bg-quiet-tint' },
  accent: { text: 'text-accent', tint: 'bg-accent-tint' },
  good: { text: 'text-good', tint: 'bg-good-tint' },
  caution: { text: 'text-caution', tint: 'bg-caution-tint' },
  bad: { text: 'text-bad', tint: 'bg-bad-tint' },
  primary: { text: 'text-primary', tint: 'bg-white' },
  white: { text: 'text-white', tint: 'bg-white/10' },
};

/** The tone for each result of `scoreTone`. */
export const SCORE_TONES = { good: 'good', neutral: 'caution', bad: 'bad' };

export const COLUMN = 'w-full max-w-content self-center';
