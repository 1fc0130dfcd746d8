import { createInvalidValueError } from '../csv/csv-errors.js';
import { parseCondition } from '../csv/parse-labels.js';
import { parseBarcode, parsePriceCents } from '../csv/parse-values.js';
import { EAN_ALIASES } from './catalog-columns.js';
import type { ImportContext, ImportCounts, ImportJob } from './import-job.js';
import type { RowReader } from './row-reader.js';
import {
  copyRows,
  countRows,
  createStagingTable,
  fetchBatches,
  type StagingTable,
} from './staging-table.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const ALIASES = {
  ean: EAN_ALIASES,
  price_eur: ['price_eur', 'price', 'prix', 'prix eur'],
  observed_at: ['observed_at', 'date', 'date de relevé'],
  condition: ['condition', 'état'],
};
type Column = keyof typeof ALIASES;

interface StagedPrice {
  line: number;
  ean: string;
  price_eur: number;
  observed_at: string;
  condition: string | null;
}

const STAGED_PRICES: StagingTable<StagedPrice> = {
  name: 'staged_prices',
  columnTypes: {
    line: 'integer',
    ean: 'text',
    price_eur: 'numeric(6, 2)',
    observed_at: 'date',
    condition: 'text',
  },
};

function parsePriceRow(row: RowReader<Column>, latestDate: string): StagedPrice {
  return {
    line: row.line,
    ean: row.readRequired('ean', parseBarcode),
    price_eur: row.readRequired('price_eur', parsePriceCents) / 100,
    observed_at: row.readRequired('observed_at', (text) => {
      const date = row.dates.parse(text);
      if (date > latestDate) throw createInvalidValueError('today or earlier', text);
      return date;
    }),
    condition: row.readOptional('condition', parseCondition),
  };
}

async function rejectUnknownBarcodes(context: ImportContext<Column>): Promise<void> {
  const batches = fetchBatches<{ line: number; ean: string }>(
    context.client,
    `SELECT line, ean FROM staged_prices staged
     WHERE NOT EXISTS (SELECT FROM editions WHERE editions.ean = staged.ean) ORDER BY line`,
  );
  for await (const rows of batches) {
    for (const { line, ean } of rows) context.onRejectedRow(line, `ean ${ean} matches no edition`);
  }
}

async function loadPrices(context: ImportContext<Column>): Promise<ImportCounts> {
  const { client } = context;
  // One day of margin, since the file's time zone is unknown.
  const latestDate = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);
  await createStagingTable(client, STAGED_PRICES);
  const rows = context.readRows((row) => parsePriceRow(row, latestDate));
  await copyRows(client, STAGED_PRICES, rows);
  await client.query('ANALYZE staged_prices');
  await rejectUnknownBarcodes(context);

  context.onProgress('writing price samples');
  const samples = 'staged_prices JOIN editions USING (ean)';
  const inserted = await client.query(`
    INSERT INTO price_samples (edition_id, observed_at, price_eur, condition)
    SELECT editions.id, observed_at, price_eur, condition FROM ${samples}
    EXCEPT
    SELECT edition_id, observed_at, price_eur, condition FROM price_samples
    ORDER BY 1, 2`);
  await client.query('ANALYZE price_samples');
  const createdCount = inserted.rowCount ?? 0;
  const unchangedCount = (await countRows(client, samples)) - createdCount;
  return { createdCount, updatedCount: 0, unchangedCount };
}

export const pricesJob: ImportJob<Column> = {
  layout: { aliases: ALIASES, requiredColumnGroups: [['ean'], ['price_eur'], ['observed_at']] },
  load: loadPrices,
};
