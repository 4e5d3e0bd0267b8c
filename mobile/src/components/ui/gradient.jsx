import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { classes, useColours } from '@/theme';

/** The blue ground. Text on it is white. */
export function Gradient({ className, children, ...props }) {
  const colours = useColours();
  return (
    <View className={classes('overflow-hidden bg-deep-mid', className)} {...props}>
      <LinearGradient
        colors={[colours.deep, colours['deep-mid'], colours['deep-end']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

/** Rings that spread from the top right corner of a Gradient. */
export function Ripples() {
  return (
    <View aria-hidden className="absolute right-0 top-0">
      <Svg width={220} height={220}>
        {[56, 104, 152, 200].map((radius) => (
          <Circle
            key={radius}
            cx={204}
            cy={12}
            r={radius}
            fill="white"
            fillOpacity={0.03}
            stroke="white"
            strokeOpacity={0.08}
          />
        ))}
      </Svg>
    </View>
  );
}

export function HeroCard({ className, children }) {
  return (
    <Gradient className={classes('rounded-hero p-4', className)}>
      <Ripples />
      {children}
    </Gradient>
  );
}
