import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useWidth } from '@/components/ui/use-width';
import { useColours } from '@/theme';

export function useAxisStyles() {
  const { line, quiet } = useColours();
  const tickLabels = { fill: quiet, fontFamily: 'Inter_400Regular', fontSize: 11, padding: 8 };
  const none = { stroke: 'transparent' };
  return {
    bottom: { axis: { stroke: line }, grid: none, tickLabels },
    side: { axis: none, grid: { stroke: line, strokeDasharray: '2 4' }, tickLabels },
  };
}

/** Sizes a Victory chart to its card. A screen reader gets `label` in place of the drawing. */
export function ChartFrame({ label, height, onTouch, children }) {
  const [width, onLayout] = useWidth();
  const follow = ({ nativeEvent }) => void onTouch(nativeEvent.locationX, width);
  const touch = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: follow,
    onResponderMove: follow,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      {...(onTouch && touch)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height} pointerEvents="none">
          {children({ width, height, standalone: false, theme: {} })}
        </Svg>
      )}
    </View>
  );
}
