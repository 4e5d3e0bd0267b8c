import { View } from 'react-native';
import { classes } from '@/theme';

/** react-native-web's switch is too small for a thumb, so a checkbox lies over a drawn one. */
export function Toggle({ label, value, onChange }) {
  return (
    <View className="h-11 justify-center rounded-full outline-2 outline-accent has-[:focus-visible]:outline">
      <View
        className={classes(
          'w-12 rounded-full p-[3px]',
          value ? 'items-end bg-primary' : 'bg-field-line',
        )}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-white" />
      </View>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
        className="absolute h-full w-full cursor-pointer opacity-0"
      />
    </View>
  );
}
