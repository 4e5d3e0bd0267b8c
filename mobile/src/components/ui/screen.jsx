import { router } from 'expo-router';
import { useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner, Updating } from '@/components/offline-banner';
import { classes, COLUMN, useColours } from '@/theme';
import { IconButton } from './button';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';
import { Text } from './text';

const FILL = { flex: 1 };

/** A page opened by its address has nothing behind it, so it goes home instead. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

function Header({ title, subtitle, tab, actions }) {
  return (
    <View
      className={classes(
        COLUMN,
        'min-h-14 flex-row items-center gap-1 py-1.5 pr-2',
        tab ? 'pl-4' : 'pl-1',
      )}
    >
      {!tab && <IconButton icon="arrow-left" label="Back" tone="ink" onPress={goBack} />}
      <View className="flex-1">
        <Text variant="title" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" tone="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <Updating />
      {actions}
    </View>
  );
}

function ScrollingBody({ onRefresh, children }) {
  const { accent } = useColours();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return (
    <KeyboardAwareScrollView
      style={FILL}
      bottomOffset={72}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={accent}
            colors={[accent]}
          />
        )
      }
    >
      <View className={classes(COLUMN, 'gap-3 px-4 pb-4 pt-1')}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/**
 * The frame of every signed-in screen: safe areas, header and a readable width. The body scrolls,
 * unless `scroll` is false because it holds a list. `footer` stays above the keyboard.
 */
export function Screen({
  title,
  subtitle,
  tab = false,
  actions,
  scroll = true,
  footer,
  floating,
  onRefresh,
  children,
}) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const paddingBottom = tab ? 0 : bottom;
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView style={FILL} behavior="padding" enabled={Boolean(footer)}>
        <Header title={title} subtitle={subtitle} tab={tab} actions={actions} />
        <View className={COLUMN}>
          <OfflineBanner />
        </View>
        {scroll ? (
          <ScrollingBody onRefresh={onRefresh}>{children}</ScrollingBody>
        ) : (
          <View className={classes(COLUMN, 'flex-1')}>{children}</View>
        )}
        {footer && <View className={COLUMN}>{footer}</View>}
        {floating && (
          <View className={COLUMN}>
            <View className="absolute bottom-4 right-4">{floating}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
