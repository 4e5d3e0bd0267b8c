import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './reduced-motion';

/** Rises into place once. `order` staggers neighbours. */
export function Entrance({ order = 0, children }) {
  const [progress] = useState(() => new Animated.Value(useReducedMotion.getState() ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 220,
      delay: order * 50,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return animation.stop;
  }, [progress, order]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [10, 0] });
  return (
    <Animated.View style={{ opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
