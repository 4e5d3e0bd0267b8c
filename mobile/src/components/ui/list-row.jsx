import { View } from 'react-native';
import { Card } from './card';
import { Icon, IconTile } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const ROW = 'min-h-16 flex-row items-center gap-3 px-3.5 py-3';

/** A card of its own, or with `bare` a row of a CardGroup. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  unread = false,
  bare = false,
  children,
  ...props
}) {
  const content = (
    <>
      {unread && <View className="absolute bottom-0 left-0 top-0 w-1 bg-accent" />}
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" tone={bare && tone === 'bad' ? 'bad' : 'ink'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" tone="quiet">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing === undefined ? props.onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  const Row = props.onPress ? Touchable : View;
  return bare ? (
    <Row className={ROW} {...props}>
      {content}
    </Row>
  ) : (
    <Card padded={false} className={ROW} {...props}>
      {content}
    </Card>
  );
}
