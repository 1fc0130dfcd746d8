import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { getCell, openCsv } from '../../src/csv/csv-reader.js';
import { createBufferSource } from '../../src/csv/csv-source.js';

const LAYOUT = {
  aliases: { title: ['title', 'titre'], price: ['price_eur', 'prix'] },
  requiredColumnGroups: [['title' as const]],
};

async function readRows(content: string | Buffer) {
  const { header, records } = await openCsv(createBufferSource(Buffer.from(content)), LAYOUT);
  return (await Array.fromAsync(records)).map(({ line, cells }) => ({
    line,
    title: getCell(header, cells, 'title'),
    price: getCell(header, cells, 'price'),
  }));
}

const FRENCH_FILE = 'Titre;Prix\r\nUn cœur en hiver, l’été;12,50 €\r\n';

test.each([
  ['UTF-8', Buffer.from(FRENCH_FILE)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${FRENCH_FILE}`)],
  ['Windows-1252', iconv.encode(FRENCH_FILE, 'windows-1252')],
  ['UTF-16', iconv.encode(FRENCH_FILE, 'utf-16')],
])('reads %s', async (_encoding, bytes) => {
  expect(await readRows(bytes)).toEqual([
    { line: 2, title: 'Un cœur en hiver, l’été', price: '12,50 €' },
  ]);
});

test.each(['utf-8', 'windows-1252'])(
  'reads %s whose first accent follows 3 MB',
  async (encoding) => {
    const asciiRows = `${'Heat '.repeat(200)};5\n`.repeat(3000);

    const rows = await readRows(iconv.encode(`Titre;Prix\n${asciiRows}Léon;5\n`, encoding));

    expect(rows.at(-1)?.title).toBe('Léon');
  },
);

test.each([
  ['tabs', 'title\tprix\nLéon\t5\n'],
  ['a space after each separator', 'title, prix\n"Léon", "5"\n'],
  ['a header in capitals and words', 'TITLE ,Price EUR\nLéon,5\n'],
  ['columns in another order, and unknown ones', 'prix,shelf,titre\n5,A,Léon\n'],
  ['a title row', 'Ma collection, janvier\n\nTitre;Prix\nLéon;5\n'],
  ['a separator line', 'sep=;\nTitre;Prix\nLéon;5\n'],
  ['empty rows', 'Titre;Prix\n\n;\n  \nLéon;5\n;;;\n'],
  ['mixed line ends', 'Titre;Prix\r\n\rLéon;5\n'],
])('reads a file with %s', async (_variant, text) => {
  expect(await readRows(text)).toMatchObject([{ title: 'Léon', price: '5' }]);
});

test('counts empty lines and line breaks in cells in line numbers', async () => {
  const rows = await readRows('Export\r\ntitle\r\n"A\r\nB"\r\n\r\nC\r\n');

  expect(rows.map((row) => row.line)).toEqual([3, 6]);
});

test('keeps a quote inside an unquoted cell', async () => {
  expect(await readRows('title\nThe 12" Single\n')).toMatchObject([{ title: 'The 12" Single' }]);
});

test('reads characters that straddle two chunks', async () => {
  const rows = await readRows(`title\n${'éàœ€\n'.repeat(20_000)}`);

  expect(new Set(rows.map((row) => row.title))).toEqual(new Set(['éàœ€']));
});

test.each([
  ['an empty file', '', 'not_csv'],
  ['an image', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'not_csv'],
  ['an unclosed quote', 'title\n"Léon\nDune\n', 'not_csv'],
  ['a header without a required column', 'prix\n5\n', 'missing_columns'],
])('refuses %s', async (_variant, content, code) => {
  await expect(readRows(content)).rejects.toMatchObject({ code });
});
