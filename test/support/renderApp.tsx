import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

export interface RenderAppOptions extends TestDeviceOptions {
  /** A device that the test prepared itself. The other device options are then ignored. */
  device?: TestDevice;
  windowSize?: { width: number; height: number };
}

export async function resizeWindow(size: { width: number; height: number }) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
}

async function launchApp({ services }: TestDevice) {
  services.splashScreen.hide.mockClear();
  await render(<App services={services} />);
  await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled());
}

/** Launches the whole app on fakes, and resolves once it has hidden its splash screen. */
export async function renderApp(options: RenderAppOptions = {}) {
  const device = options.device ?? (await createTestDevice(options));
  await resizeWindow(options.windowSize ?? PHONE_WINDOW);
  await launchApp(device);
  return {
    ...device,
    user: userEvent.setup(),
    /** Closes the app and launches it again on the same database, settings and files. */
    async restart() {
      await screen.unmount();
      await launchApp(device);
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
