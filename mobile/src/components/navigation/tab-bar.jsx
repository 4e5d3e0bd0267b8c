import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { View } from 'react-native';
import { LIMITS } from '@domain/limits';
import { cappedCount } from '@domain/text';
import { Gradient, Icon, Text, Touchable } from '@/components/ui';
import { useUnreadCount } from '@/hooks/use-alerts';
import { classes, COLUMN } from '@/theme';

const TABS = {
  dashboard: { label: 'Dashboard', icon: 'view-dashboard' },
  feed: { label: 'Feed', icon: 'message-text' },
  tickets: { label: 'Tickets', icon: 'clipboard-check' },
  alerts: { label: 'Alerts', icon: 'bell' },
  settings: { label: 'Settings', icon: 'cog' },
};

const Tab = memo(function Tab({ route, navigation, active, unread }) {
  const { label, icon } = TABS[route.name];
  const count = cappedCount(unread, LIMITS.unreadCount);

  function open() {
    selectionAsync();
    // Lists listen for this to scroll back to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={unread > 0 ? `${label}, ${count} unread` : label}
      onPress={open}
      className="flex-1 items-center gap-0.5 py-2"
    >
      <View
        // Keeps the disc round on Android, which would flatten it while it has no colour.
        collapsable={false}
        className={classes(
          'h-[38px] w-[38px] items-center justify-center rounded-full',
          active && 'bg-white',
        )}
      >
        <Icon
          name={active ? icon : `${icon}-outline`}
          size={22}
          tone={active ? 'primary' : 'white'}
        />
      </View>
      <Text variant="caption" tone="white" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {unread > 0 && (
        <View className="absolute left-1/2 top-1 ml-1 min-w-5 items-center rounded-full border border-white bg-alarm px-1 py-px">
          <Text
            variant="caption"
            tone="white"
            maxFontSizeMultiplier={1.2}
            className="web:whitespace-nowrap"
          >
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const unread = useUnreadCount();
  return (
    <Gradient
      role="navigation"
      className={classes(COLUMN, 'rounded-t-[22px]')}
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-row px-1">
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            route={route}
            navigation={navigation}
            active={index === state.index}
            unread={route.name === 'alerts' ? unread : 0}
          />
        ))}
      </View>
    </Gradient>
  );
}
