import { findCatalogEditionsByBarcode } from '../../src/database/editions';
import { describeRow } from '../../src/features/import-export/describeRow';
import { checkEditionOwnership } from '../../src/features/ownership/checkOwnership';
import { createI18n } from '../../src/i18n/createI18n';
import { MAX_IMPORT_ROW_COUNT } from '../../src/lib/domain';
import { createHeadlessDevice } from '../support/sync/headlessDevice';
import { importFile, setUpSeededServer, uploadFile } from '../support/sync/importFile';
import { createDevicePair, syncInOrder } from '../support/sync/setUpRealServer';

const GRAND_BLEU_BLURAY = '2000000100029';
const INTERSTELLAR_4K = '2000000300030';
const EVERY_KIND_OF_ROW = [
  'Titre;Support;Code-barres;Année;Édition',
  `Le Grand Bleu;BR;${GRAND_BLEU_BLURAY};;`,
  'Metropolis;DVD;;1927;',
  'Interstellar;Blu-ray;;2014;Import japonais',
  'Dune;DVD;;;',
  'Breaking Bad;DVD;;;',
  'Breaking Bad Saison 4;4K;;;',
  'Concert privé;DVD;3459379419178;;',
  'Vacances;DVD;;2009;',
  'Vacances;DVD;;2010;',
  '$;DVD;;;',
].join('\r\n');

const server = setUpSeededServer();
const { t } = createI18n('en');
const createDevice = () => createHeadlessDevice(server.url);

test('a barcode that lost its leading zeros is stored with them', async () => {
  const { items } = await importFile(
    await createDevice(),
    'Title,Format,UPC\nHeat,DVD,85392118823',
  );

  expect(items).toMatchObject([{ edition: { ean: '0085392118823' } }]);
});

test('a barcode in scientific notation is reported with its cause', async () => {
  const file = 'Titre;Support;EAN\nMetropolis;DVD;3.45938E+12';

  const { rows } = await importFile(await createDevice(), file);

  expect(describeRow(t, rows[0])).toContainEqual({
    text: expect.stringContaining('A spreadsheet shortened the barcode to “3.45938E+12”'),
    isWarning: true,
  });
});

test('both columns of Titre;EAN are read after a byte order mark', async () => {
  const file = `\uFEFFTitre;EAN\nMon titre;${GRAND_BLEU_BLURAY}`;

  const { rows } = await importFile(await createDevice(), file);

  expect(rows).toMatchObject([{ source: { title: 'Mon titre', matchedBy: 'barcode' } }]);
});

test('a Windows-1252 spreadsheet keeps its accents, decimal commas and dates', async () => {
  const file = "Titre;Support;Prix;Date d'achat;État\r\nÉté à Noirmoutier;BD;12,50;24/02/2021;Usé";

  const { items } = await importFile(await createDevice(), Buffer.from(file, 'latin1'));

  expect(items).toMatchObject([
    {
      edition: { title: 'Été à Noirmoutier', format: 'bluray' },
      purchasePriceCents: 1250,
      purchaseDate: '2021-02-24',
      condition: 'worn',
    },
  ]);
});

describe('a file of 1,800 rows', () => {
  const lines = Array.from({ length: 449 }, (_value, index) => [
    `Film inconnu n${index};DVD;`,
    `Feuilleton n${index} Saison 2;DVD;`,
    `Le Grand Bleu;Blu-ray;${GRAND_BLEU_BLURAY}`,
    ';DVD;',
  ]).flat();
  const seasonLines = [1, 2, 3, 4].map((season) => `Kaamelott Saison ${season};4K;`);
  let result: Awaited<ReturnType<typeof importFile>>;
  beforeAll(async () => {
    const file = ['Titre;Support;EAN', ...lines, ...seasonLines].join('\n');
    result = await importFile(await createDevice(), file);
  });

  test('has each row in one group', () => {
    const groups = Object.entries(Object.groupBy(result.rows, (row) => row.group));

    expect(Object.fromEntries(groups.map(([group, rows]) => [group, rows.length]))).toEqual({
      matched: 1,
      manual: 902,
      duplicate: 448,
      rejected: 449,
    });
  });

  test('has a reason for each row', () => {
    expect(result.rows.filter((row) => describeRow(t, row).length === 0)).toEqual([]);
  });

  test('keeps series as series', () => {
    expect(result.items.filter((item) => item.edition.mediaType === 'tv')).toHaveLength(453);
  });
});

test('one title in two formats gives two items', async () => {
  const device = await createDevice();

  await importFile(device, 'Title,Year,Format\nInterstellar,2014,DVD\nInterstellar,2014,Blu-ray');

  const formats = (await device.getItems()).map((item) => item.edition.format);
  expect(formats.sort()).toEqual(['bluray', 'dvd']);
});

test('after a file with no barcodes, the device alone knows that another edition is owned', async () => {
  const device = await createDevice();
  await importFile(device, 'Title,Year\nInterstellar,2014', { fallbackFormat: 'dvd' });

  const [edition] = await findCatalogEditionsByBarcode(device.getDatabase(), INTERSTELLAR_4K);

  expect(await checkEditionOwnership(device.getDatabase(), edition)).toMatchObject({
    status: 'other_format',
  });
});

test('importing the same file again adds nothing', async () => {
  const device = await createDevice();
  await importFile(device, EVERY_KIND_OF_ROW);

  const { rows } = await importFile(device, EVERY_KIND_OF_ROW);

  expect(rows.map((row) => row.match?.kind)).toEqual(Array(10).fill('certain'));
  expect(await device.getItems()).toHaveLength(10);
});

describe('while signed in', () => {
  async function importAndSync() {
    const { phone, tablet, session } = await createDevicePair(server);
    await importFile(phone, EVERY_KIND_OF_ROW);
    await syncInOrder(phone, tablet);
    return { tablet, session };
  }

  test('the imported items reach the account’s other device', async () => {
    const { tablet, session } = await importAndSync();

    const userIds = (await tablet.getItems()).map((item) => item.userId);

    expect(userIds).toEqual(Array(10).fill(session.account.id));
  });

  test('the same file adds nothing on the other device', async () => {
    const { tablet } = await importAndSync();

    expect((await importFile(tablet, EVERY_KIND_OF_ROW)).items).toEqual([]);
  });
});

test.each([
  ['too_many_rows', `Title\n${'Dune\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`],
  ['not_csv', Buffer.from('PK\x03\x04\x00\x00\x08\x00')],
  ['missing_columns', 'Date;Montant\n01/01/2024;12'],
  ['empty', 'Title,Format\n'],
])('the server’s answer is read as the refusal %s', async (cause, content) => {
  expect(await uploadFile(await createDevice(), content)).toEqual({ status: 'refused', cause });
});
