/** Codes of the seed catalog that show each result of a scan. */
export const SAMPLE_BARCODES: Record<string, string> = {
  'Le Grand Bleu, Blu-ray': '2000000100029',
  'Le Grand Bleu, DVD': '2000000100012',
  'Shining, 4K + Blu-ray': '2000000400044',
  'Matrix, Blu-ray': '2000001400029',
  'Matrix, box set': '2000090100022',
  'Breaking Bad, season 1': '2000006501011',
  'Breaking Bad, season 2': '2000006502025',
  'Dune (1984)': '2000001700020',
  'Two editions, one code': '2000008900027',
  'Not in the catalog': '2009999999997',
  'Wrong check digit': '2000000100020',
};
