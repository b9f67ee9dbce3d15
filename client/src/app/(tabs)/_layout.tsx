import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { FloatingTabs } from '@/components/shell/FloatingTabs';

export default function TabsRoute(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabs {...props} />} />;
}
