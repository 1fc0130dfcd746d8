import type { Schemas } from '../../api/types';

/** What to tell or ask about the whole file before its rows are shown. */
export interface FileQuestions {
  missingColumns: 'barcode' | 'format' | 'both' | null;
  formatlessRowCount: number;
  ambiguousDate: string | null;
}

export function findFileQuestions(preview: Schemas['ImportPreview']): FileQuestions | null {
  const { hasBarcodeColumn, hasFormatColumn, ambiguousDate, rows } = preview;
  const formatlessRowCount = rows.filter((row) => row.reasons[0]?.code === 'missing_format').length;
  // A row that its barcode matched needs no format.
  const lacksFormat = !hasFormatColumn && formatlessRowCount > 0;

  let missingColumns: FileQuestions['missingColumns'] = null;
  if (!hasBarcodeColumn) missingColumns = lacksFormat ? 'both' : 'barcode';
  else if (lacksFormat) missingColumns = 'format';

  const hasQuestion = missingColumns !== null || formatlessRowCount > 0 || ambiguousDate !== null;
  return hasQuestion ? { missingColumns, formatlessRowCount, ambiguousDate } : null;
}

/** Returns "3 April" and "4 March" for "03/04/2021". */
export function formatDateReadings(
  ambiguousDate: string,
  locale: string,
): { day_first: string; month_first: string } {
  const [first = 1, second = 1] = (ambiguousDate.match(/\d+/g) ?? []).map(Number);
  const { format } = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long' });
  return {
    day_first: format(new Date(2000, second - 1, first, 12)),
    month_first: format(new Date(2000, first - 1, second, 12)),
  };
}
