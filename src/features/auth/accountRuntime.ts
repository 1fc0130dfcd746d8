import type { AppServices } from '../../services/types';
import type { Runtime } from '../../state/runtime';

/** The part of the runtime that sessions and sync use. It has nothing of React or the UI. */
export interface AccountRuntime extends Pick<
  Runtime,
  'api' | 'database' | 'sessionStore' | 'connectivityStore'
> {
  services: Pick<
    AppServices,
    'apiUrl' | 'secureStorage' | 'fileStorage' | 'fileTransfer' | 'crashReporter'
  >;
}
