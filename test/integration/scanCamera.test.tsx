import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import { editions, UNKNOWN_BARCODE } from '../support/fixtures';
import { resizeWindow } from '../support/renderApp';
import { renderScan } from '../support/renderScan';

const UNREADABLE = 'Barcode unreadable, try again';

describe('the live camera', () => {
  test('one code in 10 consecutive frames is looked up once', async () => {
    const { scanEdition, api } = await renderScan();

    await scanEdition(editions.duneBluray);

    await screen.findByText('Not in your collection');
    expect(api.requestLog.filter((line) => line.includes('/catalog/ean/'))).toHaveLength(1);
  });

  test('the next barcode replaces an untouched Add Sheet', async () => {
    const { scanEdition } = await renderScan();
    await scanEdition(editions.duneBluray);
    await screen.findByText('Dune');

    await scanEdition(editions.alienBluray);

    expect(await screen.findByText('Alien')).toBeOnTheScreen();
    expect(screen.queryByText('Dune')).toBeNull();
  });

  test('the camera pauses once the Add Sheet is touched', async () => {
    const { scanEdition, press, services } = await renderScan();
    await scanEdition(editions.duneBluray);

    await press('Worn', 'radio');

    expect(services.camera.viewProps?.isActive).toBe(false);
  });

  test('a sticker beside the disc on show does not replace it', async () => {
    const { scanEdition, services, api } = await renderScan([editions.duneBluray]);
    await scanEdition(editions.duneBluray);
    await screen.findByText('Already in your collection');

    for (let index = 0; index < 5; index += 1) {
      await services.camera.emitFrame([editions.duneBluray.ean, UNKNOWN_BARCODE]);
    }

    expect(api.requestLog).not.toContain(`GET /catalog/ean/${UNKNOWN_BARCODE}`);
  });

  test('the disc just saved does not retrigger while it stays in view', async () => {
    const { scanEdition, press } = await renderScan();
    await scanEdition(editions.duneBluray);
    await press('Save');
    await screen.findByText('Dune added');

    await scanEdition(editions.duneBluray);

    expect(screen.getByText('Point at the barcode')).toBeOnTheScreen();
  });

  test('the camera stops when another tab opens', async () => {
    const { press, services } = await renderScan();
    await waitFor(() => expect(services.camera.viewProps?.isActive).toBe(true));

    await press('Collection', 'tab');

    expect(services.camera.viewProps?.isActive).toBe(false);
  });

  test('the camera stops when the app goes to the background', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { services } = await renderScan();
    await waitFor(() => expect(services.camera.viewProps?.isActive).toBe(true));

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(services.camera.viewProps?.isActive).toBe(false);
  });

  test('the torch button turns the torch on', async () => {
    const { press, services } = await renderScan();

    await press('Turn on the flashlight');

    expect(services.camera.viewProps?.isTorchOn).toBe(true);
  });

  test('a tap focuses on its point', async () => {
    const { services } = await renderScan();
    const nativeEvent = { locationX: 120, locationY: 300 };

    await fireEvent(await screen.findByTestId('focus-area'), 'pressIn', { nativeEvent });

    expect(services.camera.viewProps?.focusPoint).toEqual({ x: 120, y: 300 });
  });

  test('Android’s Back closes the result', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { scanEdition } = await renderScan([editions.duneBluray]);
    await scanEdition(editions.duneBluray);
    await screen.findByText('Already in your collection');

    await act(async () => addListener.mock.lastCall?.[1]());
    platform.restore();

    expect(screen.getByText('Point at the barcode')).toBeOnTheScreen();
  });

  test('rotating the phone keeps what was typed', async () => {
    const { scanEdition, fill } = await renderScan();
    await scanEdition(editions.duneBluray);
    await fill('Notes', 'A gift');

    await resizeWindow({ width: 844, height: 390 });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('A gift');
  });
});

describe('the permission', () => {
  test('it is explained before it is asked', async () => {
    const { press, services } = await renderScan([], { cameraPermission: 'undetermined' });
    expect(services.camera.permission).toBe('undetermined');

    await press('Allow the camera');

    expect(await screen.findByText('Point at the barcode')).toBeOnTheScreen();
  });

  test('a refusal links to the system settings', async () => {
    const { press, services } = await renderScan([], { cameraPermission: 'denied' });

    await press('Open settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  test('a permission granted in the system settings is noticed on return', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { services } = await renderScan([], { cameraPermission: 'denied' });
    await screen.findByText('Camera access is off');

    for (const state of ['background', 'active'] as const) {
      await act(async () => addListener.mock.calls.forEach(([, listener]) => listener(state)));
      services.camera.permission = 'granted';
    }

    expect(await screen.findByText('Point at the barcode')).toBeOnTheScreen();
  });

  test('a camera that fails can be restarted', async () => {
    const { press, services } = await renderScan();
    await screen.findByText('Point at the barcode');
    await act(async () => services.camera.viewProps?.onUnavailable());
    await screen.findByText('No camera available');

    await press('Try again');

    expect(await screen.findByText('Point at the barcode')).toBeOnTheScreen();
  });
});

describe('a picked image', () => {
  async function pickImage(barcodes: string[]) {
    const app = await renderScan([editions.alienBluray]);
    app.services.imagePicker.queueImage({ barcodes });
    await app.press('Pick an image');
  }

  test('with no barcode is unreadable', async () => {
    await pickImage([]);
    expect(await screen.findByText(UNREADABLE)).toBeOnTheScreen();
  });

  test('with several barcodes prefers the owned one', async () => {
    await pickImage([editions.duneBluray.ean, editions.alienBluray.ean]);
    expect(await screen.findByText('Already in your collection')).toBeOnTheScreen();
  });

  test('with several barcodes prefers the one in the catalog', async () => {
    await pickImage([UNKNOWN_BARCODE, editions.duneBluray.ean]);
    expect(await screen.findByText('Not in your collection')).toBeOnTheScreen();
  });

  test('with several unknown barcodes asks which one', async () => {
    await pickImage([UNKNOWN_BARCODE, '018111275491']);
    expect(await screen.findByText('Which barcode is it?')).toBeOnTheScreen();
  });
});

describe('a typed code', () => {
  test('spaces and hyphens are ignored', async () => {
    const { typeCode } = await renderScan([editions.duneBluray]);

    await typeCode(editions.duneBluray.ean.replace(/^(.)(.{6})/, '$1 $2-'));

    expect(await screen.findByText('Already in your collection')).toBeOnTheScreen();
  });

  test.each(['typeCode', 'scanCode'] as const)(
    'a wrong check digit from %s is unreadable, and Manual Entry opens with no barcode',
    async (input) => {
      const app = await renderScan();
      await app[input]('780273072192');
      await screen.findByText(UNREADABLE);

      await app.press('Enter it manually');

      expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('');
    },
  );
});
