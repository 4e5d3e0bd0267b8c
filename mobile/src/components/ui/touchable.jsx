import { useState } from 'react';
import { Pressable } from 'react-native';
import { useReducedMotion } from '@/theme/animations/reduced-motion';

const DIMMED = { opacity: 0.7 };
const SHRUNK = { opacity: 0.85, transform: [{ scale: 0.98 }] };

/** Everything that can be tapped, so that everything shows a press in the same way. */
export function Touchable(props) {
  // NativeWind drops a Pressable's function style on phones, so the state is kept here.
  const [pressed, setPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? DIMMED : SHRUNK;
  return (
    <Pressable
      role="button"
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={pressed ? pressedStyle : undefined}
      {...props}
    />
  );
}
