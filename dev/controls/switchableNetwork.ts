import type { AppServices } from '../../src/services/types';
import type { DevSettingsStore } from './devSettings';

type NetworkServices = Pick<AppServices, 'connectivity' | 'fetch' | 'fileTransfer'>;

/** Makes the `offline` setting act like airplane mode. */
export function createSwitchableNetwork(
  host: NetworkServices,
  settings: DevSettingsStore,
): NetworkServices {
  const isSwitchedOn = (): boolean => settings.getState().network === 'online';
  const getIsOnline = async (): Promise<boolean> =>
    isSwitchedOn() && host.connectivity.getIsOnline();

  async function sendWhenOnline<Result>(send: () => Promise<Result>): Promise<Result> {
    if (!isSwitchedOn()) throw new TypeError('Network request failed');
    return send();
  }

  return {
    fetch: (request) => sendWhenOnline(() => host.fetch(request)),
    fileTransfer: {
      uploadFile: (uri, request) =>
        sendWhenOnline(() => host.fileTransfer.uploadFile(uri, request)),
      downloadFile: (path, request) =>
        sendWhenOnline(() => host.fileTransfer.downloadFile(path, request)),
    },
    connectivity: {
      getIsOnline,
      subscribe(listener) {
        const notifyListener = (): void => void getIsOnline().then(listener);
        const unsubscribeFromHost = host.connectivity.subscribe(notifyListener);
        const unsubscribeFromSettings = settings.subscribe((current, previous) => {
          if (current.network !== previous.network) notifyListener();
        });
        return () => {
          unsubscribeFromHost();
          unsubscribeFromSettings();
        };
      },
    },
  };
}
