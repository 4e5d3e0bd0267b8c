import { Children } from 'react';
import { View } from 'react-native';
import { classes } from '@/theme';
import { Touchable } from './touchable';

const CARD = 'overflow-hidden rounded-card border border-line bg-card';

export function Card({ padded = true, className, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return <Surface className={classes(CARD, padded && 'p-4', className)} {...props} />;
}

/** Several rows in one card, with a rule between them. */
export function CardGroup({ children }) {
  return (
    <Card padded={false}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-line' : undefined}>
          {row}
        </View>
      ))}
    </Card>
  );
}
