import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildEdition } from '../support/factories';
import { editions, titles } from '../support/fixtures';
import type { ItemSeed } from '../support/ownedItems';
import { renderScan } from '../support/renderScan';

async function scanDune(seeds: ItemSeed[] = []) {
  const app = await renderScan(seeds);
  await app.scanEdition(editions.duneBluray);
  await screen.findByText('Dune');
  return app;
}

/** Sends two presses in one tick, before React can render the first one's result. */
async function pressTwice(name: string) {
  const { onClick } = (await screen.findByRole('button', { name })).props;
  const event = { currentTarget: null, target: null, nativeEvent: {} };
  await act(async () => [onClick(event), onClick(event)]);
}

describe('the form', () => {
  test('Save alone adds one good copy with no price or date', async () => {
    const { press, readItems } = await scanDune();

    await press('Save');

    await screen.findByText('Dune added');
    expect(await readItems()).toMatchObject([
      {
        edition: editions.duneBluray,
        quantity: 1,
        condition: 'good',
        purchasePriceCents: null,
        purchaseDate: null,
      },
    ]);
  });

  test('every field is saved', async () => {
    const { press, fill, readItems } = await scanDune();
    await press('Worn', 'radio');
    await fill('Purchase price', '12,50 €');
    await press(/^Purchase date/);
    await fireEvent(screen.getByTestId('date-picker'), 'select', '2024-05-01');
    await press('One more copy');
    await fill('Notes', 'A gift');
    await press('Watched', 'switch');

    await press('Save');

    await screen.findByText('Dune added');
    expect(await readItems()).toMatchObject([
      {
        condition: 'worn',
        purchasePriceCents: 1250,
        purchaseDate: '2024-05-01',
        quantity: 2,
        notes: 'A gift',
        watched: true,
      },
    ]);
  });

  test.each([
    ['Purchase price', '10000', /Enter a price/],
    ['Quantity', '100', /from 1 to 99/],
    ['Notes', 'a'.repeat(1003), /Remove 3/],
  ])('an invalid %s shows its error and saves nothing', async (label, text, error) => {
    const { press, fill, readItems } = await scanDune();
    await fill(label, text);

    await press('Save');

    expect(await screen.findByText(error)).toBeOnTheScreen();
    expect(await readItems()).toEqual([]);
  });

  test('the next disc starts at the last condition', async () => {
    const { press, scanEdition } = await scanDune();
    await press('New', 'radio');
    await press('Save');

    await scanEdition(editions.alienBluray);

    expect(await screen.findByRole('radio', { name: 'New' })).toBeChecked();
  });

  test('a double tap on Save makes one item', async () => {
    const { readItems } = await scanDune();

    await pressTwice('Save');

    await screen.findByText('1 added so far');
    expect(await readItems()).toMatchObject([{ quantity: 1 }]);
  });

  test('a failed write shows an error and keeps the input', async () => {
    const { press, fill, services } = await scanDune();
    await fill('Notes', 'A gift');
    jest.spyOn(services.database, 'executeBatch').mockRejectedValue(new Error('disk is full'));

    await press('Save');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('A gift');
  });

  test('closing a changed form asks first', async () => {
    const { press, fill } = await scanDune();
    await fill('Notes', 'A gift');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('A gift');
  });

  test('another format saves that format’s catalog edition', async () => {
    const { press, readItems } = await scanDune();
    await press('DVD', 'radio');
    await waitFor(() => expect(screen.queryByText(/saved as your own/)).toBeNull());

    await press('Save');

    await screen.findByText('Dune added');
    expect(await readItems()).toMatchObject([{ edition: editions.duneDvd }]);
  });
});

describe('the personal cover', () => {
  test('it is resized and copied to permanent storage, not yet uploaded', async () => {
    const { press, readItems, services } = await scanDune();
    const uri = services.imagePicker.queueImage();
    await press(/^Your cover/);
    await press('Take a photo');
    await screen.findByRole('button', { name: 'Remove photo' });

    await press('Save');

    await screen.findByText('Dune added');
    const [personalCoverPath] = await services.fileStorage.listFiles('covers');
    expect(services.imageResizer.resizeToJpeg).toHaveBeenCalledWith(
      uri,
      expect.objectContaining({ maxEdgePixels: 1200 }),
    );
    expect(await readItems()).toMatchObject([{ personalCoverPath, personalCoverKey: null }]);
  });

  test('a refused camera says what to do', async () => {
    const { press, services } = await scanDune();
    services.imagePicker.queueResult({ status: 'permission_denied' });
    await press(/^Your cover/);

    await press('Take a photo');

    expect(await screen.findByText(/Allow camera access/)).toBeOnTheScreen();
  });
});

describe('the duplicate guard', () => {
  test('"Cancel" changes nothing', async () => {
    const { press, readItems } = await scanDune([editions.duneBluray]);

    await press('Cancel');

    expect(await readItems()).toMatchObject([{ quantity: 1 }]);
  });

  test('a double tap on "Increase quantity" adds one copy', async () => {
    const { readItems } = await scanDune([editions.duneBluray]);

    await pressTwice('Increase quantity');

    await screen.findByText('Dune: now ×2');
    expect(await readItems()).toMatchObject([{ quantity: 2 }]);
  });

  test('at quantity 99 it says so', async () => {
    await scanDune([{ edition: editions.duneBluray, quantity: 99 }]);

    expect(screen.getByText(/already have 99 copies/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Increase quantity' })).toBeNull();
  });

  test('a second edition in the same format takes "Add this edition too"', async () => {
    const { press, readItems } = await scanDune([editions.dune4kPack]);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

    await press('Add this edition too');
    await press('Save');

    await screen.findByText('Dune added');
    expect(await readItems()).toHaveLength(2);
  });

  test('choosing an owned format in the form replaces Save with the guard', async () => {
    const { press } = await scanDune([editions.duneDvd]);

    await press('DVD', 'radio');

    expect(await screen.findByRole('button', { name: 'Increase quantity' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test.each([
    ['linked', [titles.dune]],
    ['unlinked', []],
  ])('"This is my copy" leaves one item with its fields (%s)', async (_name, linkedTitles) => {
    const edition = buildEdition({
      titles: linkedTitles,
      title: 'dune',
      source: 'manual',
      ean: null,
    });
    const { press, readItems } = await scanDune([{ edition, notes: 'A gift' }]);

    await press('This is my copy');

    await screen.findByText('Dune linked to this edition');
    expect(await readItems()).toMatchObject([{ edition: editions.duneBluray, notes: 'A gift' }]);
  });
});

describe('the running count and Undo', () => {
  test('each save adds to the count', async () => {
    const { press, scanEdition } = await scanDune();
    await press('Save');
    await scanEdition(editions.alienBluray);

    await press('Save');

    expect(await screen.findByText('2 added so far')).toBeOnTheScreen();
  });

  const manualDune = buildEdition({ titles: [titles.dune], source: 'manual', ean: null });

  test.each([
    ['Save', []],
    ['Increase quantity', [editions.duneBluray]],
    ['This is my copy', [manualDune]],
  ])('Undo reverts "%s"', async (action, owned) => {
    const { press, readItems } = await scanDune(owned);
    await press(action);

    await press('Undo');

    await screen.findByText('Undone: Dune');
    expect(await readItems()).toMatchObject(owned.map((edition) => ({ edition, quantity: 1 })));
  });
});
