import { Tabs } from 'expo-router';
import { useDeferredValue } from 'react';
import { TabBar } from '@/components/navigation/tab-bar';
import { useMay } from '@/stores/session';

export default function TabsLayout() {
  // Once the first tab is painted the others are built in the background. They fetch nothing there.
  const lazy = useDeferredValue(false, true);
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, lazy }}>
      <Tabs.Protected guard={useMay('monitor')}>
        <Tabs.Screen name="dashboard" />
        <Tabs.Screen name="feed" />
      </Tabs.Protected>
      <Tabs.Screen name="tickets" />
      <Tabs.Screen name="alerts" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
