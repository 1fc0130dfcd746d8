import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { WriteGateProvider } from '../features/offline/WriteGate';
import { ImportScreen } from '../screens/ImportScreen';
import { ManualEntryScreen } from '../screens/ManualEntryScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { useColors, useScheme } from '../theme/ThemeProvider';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Root = createNativeStackNavigator<RootRoutes>();

function useNavigationTheme(): Theme {
  const scheme = useScheme();
  const { accent, background, surface, text, border } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, primary: accent, background, card: surface, text, border },
    }),
    [scheme, accent, background, surface, text, border],
  );
}

export function RootNavigator(): ReactElement {
  // On iOS the native stack decides the status bar's style, and a StatusBar element has no effect.
  const statusBarStyle = useScheme() === 'dark' ? 'light' : 'dark';
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <WriteGateProvider>
        {/* These screens slide up but are pushed, not presented: iOS would hide toasts behind a
            presented screen, and cannot present one while a sheet is closing. */}
        <Root.Navigator
          screenOptions={{ headerShown: false, animation: 'slide_from_bottom', statusBarStyle }}
        >
          <Root.Screen name="Tabs" component={TabNavigator} />
          <Root.Screen name="Paywall" component={PaywallScreen} />
          <Root.Screen name="ManualEntry" component={ManualEntryScreen} />
          <Root.Screen name="Import" component={ImportScreen} />
        </Root.Navigator>
      </WriteGateProvider>
    </NavigationContainer>
  );
}
