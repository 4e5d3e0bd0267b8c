import { IconTile } from './icon';
import { Text } from './text';

function initialsOf(name) {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map(([letter]) => letter.toUpperCase()).join('');
}

export function Avatar({ name, tone = 'accent' }) {
  return (
    <IconTile tone={tone}>
      <Text variant="label" tone={tone} aria-hidden maxFontSizeMultiplier={1.2}>
        {initialsOf(name)}
      </Text>
    </IconTile>
  );
}
