import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True until the system has answered, so that nothing moves against the user's wish. */
export const useReducedMotion = create(() => true);

AccessibilityInfo.isReduceMotionEnabled().then(useReducedMotion.setState);
AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) =>
  useReducedMotion.setState(reduced),
);
