import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { MergeOffer } from './features/auth/MergeSheet';
import { BackgroundTasks } from './features/shell/BackgroundTasks';
import { Startup } from './features/shell/Startup';
import { ToastHost } from './features/shell/ToastHost';
import { SyncProvider } from './features/sync/SyncProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { WindowInsetsProvider } from './responsive/WindowInsets';
import type { AppServices } from './services/types';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WindowInsetsProvider>
          <Startup services={services}>
            <SyncProvider>
              <RootNavigator />
              <MergeOffer />
              <ToastHost />
              <BackgroundTasks />
            </SyncProvider>
          </Startup>
        </WindowInsetsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
