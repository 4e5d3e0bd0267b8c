import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { ActivityIndicator, View } from 'react-native';
import { classes, TONES, useColours } from '@/theme';

function useTone(tone) {
  const colours = useColours();
  return tone === 'white' ? 'white' : colours[tone];
}

/**
 * Always decoration: the control or text beside it carries the name. The web build holds only the
 * icons whose `name` is written out somewhere in the source.
 */
export function Icon({ name, size = 20, tone = 'quiet' }) {
  // A logged error fails the browser tests.
  if (!(name in MaterialCommunityIcons.glyphMap)) console.error(`There is no icon "${name}"`);
  return <MaterialCommunityIcons name={name} size={size} color={useTone(tone)} aria-hidden />;
}

/** An icon, or other short content, on a tinted disc or tile. */
export function IconTile({ name, tone = 'accent', square = false, children }) {
  return (
    <View
      className={classes(
        'h-10 w-10 items-center justify-center',
        square ? 'rounded-[10px]' : 'rounded-full',
        TONES[tone].tint,
      )}
    >
      {children ?? <Icon name={name} size={22} tone={tone} />}
    </View>
  );
}

export function Spinner({ tone = 'accent', label = 'Loading', ...props }) {
  return <ActivityIndicator color={useTone(tone)} aria-label={label} {...props} />;
}
