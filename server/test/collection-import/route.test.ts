import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { importPreviewSchema } from '../../src/collection-import/collection-import.dto.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../../src/domain/collection-csv.js';
import { createImportApi, MATRIX_EAN } from '../support/import-api.js';

const { api } = await createImportApi();

function postFile(content: string | Buffer, query = '') {
  return api.request.post(`/collection-import/preview${query}`).type('text/csv').send(content);
}

test('answers with the documented shape and needs no account', async () => {
  const { body } = await postFile(`Titre;EAN;Support\n;${MATRIX_EAN};\nAmélie;;BD`).expect(200);

  expect(importPreviewSchema.parse(body)).toEqual(body);
});

test('receives the bytes of a Windows-1252 file unchanged', async () => {
  const { body } = await postFile(iconv.encode('Titre\nUn cœur en été', 'windows-1252'));

  expect(body.rows[0].title).toBe('Un cœur en été');
});

test('applies the options of the query', async () => {
  const query = '?fallbackFormat=uhd4k&dateOrder=month_first';

  const { body } = await postFile('Title,Purchase Date\nHeat,03/04/2021', query);

  expect(body.rows).toMatchObject([
    { manualEdition: { format: 'uhd4k' }, item: { purchaseDate: '2021-03-04' } },
  ]);
});

test('stores nothing', async () => {
  const dumpTables = async () => {
    const query = "SELECT schema_to_xml('public', true, false, '')::text AS dump";
    return (await api.database.$client.query(query)).rows[0].dump;
  };
  const dumpBefore = await dumpTables();

  await postFile('Titre;Support\nUn film inconnu;DVD').expect(200);

  expect(await dumpTables()).toBe(dumpBefore);
});

test('accepts the largest row count', async () => {
  const { body } = await postFile(`Titre\n${'Heat\n'.repeat(MAX_IMPORT_ROW_COUNT)}`).expect(200);

  expect(body.rows).toHaveLength(MAX_IMPORT_ROW_COUNT);
});

test.each([
  ['too many rows', `Titre\n${'Heat\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`, 400, 'too_many_rows'],
  ['too many bytes', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 413, 'payload_too_large'],
  ['a workbook', Buffer.from('504b03041400060008000000210000000000', 'hex'), 400, 'not_csv'],
  ['an empty file', '', 400, 'not_csv'],
  ['a file with no title or barcode', 'Date;Montant\n01/02/2024;5', 400, 'missing_columns'],
])('refuses %s', async (_variant, content, status, code) => {
  const { body } = await postFile(content).expect(status);

  expect(body.code).toBe(code);
});

test('refuses a JSON body', async () => {
  await api.request.post('/collection-import/preview').send({ file: 'Titre' }).expect(415);
});
