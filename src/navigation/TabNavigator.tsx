import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../responsive/layout';
import type { TabRoutes } from './routes';
import { CollectionStack, ScanStack, SearchStack, SettingsStack, StatsStack } from './stacks';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderScene({ children }: { children: ReactElement }): ReactElement {
  return <SceneInsets>{children}</SceneInsets>;
}

/** Removes the inset of the edge that the tab bar already covers. */
function SceneInsets({ children }: { children: ReactElement }): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasRail } = useLayout();
  const sceneInsets = hasRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
  return <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator(): ReactElement {
  const { hasRail } = useLayout();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScene}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="CollectionTab" component={CollectionStack} />
      <Tabs.Screen name="SearchTab" component={SearchStack} />
      <Tabs.Screen name="ScanTab" component={ScanStack} />
      <Tabs.Screen name="StatsTab" component={StatsStack} />
      <Tabs.Screen name="SettingsTab" component={SettingsStack} />
    </Tabs.Navigator>
  );
}
