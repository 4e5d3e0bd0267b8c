import { Tabs } from 'expo-router';
import { TabBar } from '@/components/navigation/tab-bar';
import { useMay } from '@/stores/session';

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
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
