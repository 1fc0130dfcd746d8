import type { PreviewApp } from './previewApp';

/** One row of each outcome, for the seed catalog and the sample collection. */
export const MIXED_FILE = [
  "Titre;Support;Code-barres;Année;Prix;Date d'achat;Statut",
  'Le Voyage de Chihiro;DVD;;2001;9,99;24/02/2021;',
  'Dune;Blu-ray;;;;;',
  'Le Grand Bleu;BR;2000000100029;1988;;;',
  'Metropolis;DVD;2000001200018;1927;12,50;;',
  'Shining;Blu-ray;;1980;;;',
  'Zodiac;BD;3.45938E+12;2007;cadeau;;',
  'Vacances à Quiberon;DVD;;2009;;;',
  'Vacances à Quiberon;DVD;;2009;;;',
  'Oppenheimer;4K;;2023;;;Wishlist',
  ';DVD;;2004;;;',
  'Whiplash;Blu-ray;;2014;;;',
].join('\r\n');

export const TITLES_ONLY_FILE = [
  'Title,Release Year,Purchase Date',
  'Interstellar,2014,03/04/2021',
  'The Matrix,1999,05/06/2022',
].join('\n');

export async function openImport({ page, t }: PreviewApp) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page
    .getByRole('button', { name: t('importFile.link') })
    .last()
    .click();
}

/** Answers the file picker that the start step or a refusal opens. */
export function pickCsv(app: PreviewApp, content: string | Buffer, name = 'collection.csv') {
  const { page, t } = app;
  const button = page
    .getByRole('button', { name: t('importFile.start.pick') })
    .or(page.getByRole('button', { name: t('importFile.pickAnother') }));
  return app.pickFile(button, { name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
