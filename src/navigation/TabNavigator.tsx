import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../responsive/layout';
import { ThemeProvider, useScheme } from '../theme/ThemeProvider';
import type { TabRoutes } from './routes';
import { CollectionStack, ScanStack, SearchStack, SettingsStack, StatsStack } from './stacks';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <ThemedTabBar {...props} />;
}

/** The bar is dark under the Scan screen, which is dark in both schemes. */
function ThemedTabBar(props: BottomTabBarProps): ReactElement {
  const scheme = useScheme();
  const { routes, index } = props.state;
  const route = routes[index];
  const isOnScanScreen =
    route?.name === 'ScanTab' && (getFocusedRouteNameFromRoute(route) ?? 'Scan') === 'Scan';
  return (
    <ThemeProvider scheme={isOnScanScreen ? 'dark' : scheme}>
      <TabBar {...props} />
    </ThemeProvider>
  );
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
