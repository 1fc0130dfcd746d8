import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { BackgroundTasks } from './features/shell/BackgroundTasks';
import { Startup } from './features/shell/Startup';
import { ToastHost } from './features/shell/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { WindowInsetsProvider } from './responsive/WindowInsets';
import type { AppServices } from './services/types';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WindowInsetsProvider>
          <Startup services={services}>
            <RootNavigator />
            <ToastHost />
            <BackgroundTasks />
          </Startup>
        </WindowInsetsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
