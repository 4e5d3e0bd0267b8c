import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

export function Sheet({ title, visible, onClose, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay place="bottom" label={title} visible={visible} onClose={onClose}>
      <View className="flex-row items-center pb-1 pl-5 pr-2 pt-3">
        <Text variant="title" role="heading" aria-level={2} className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label="Close" tone="quiet" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-4 pb-4 pt-2">{children}</View>
      </ScrollView>
      {footer && <View className="flex-row gap-3 border-t border-line px-4 py-3">{footer}</View>}
      <View style={{ height: bottom }} />
    </Overlay>
  );
}
