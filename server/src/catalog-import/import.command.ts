import { type Command, Option } from 'commander';
import { createFileSource } from '../csv/csv-source.js';
import { DATE_ORDERS, type DateOrder } from '../csv/parse-date.js';
import { withDatabase } from '../database/with-database.js';
import { editionsJob } from './import-editions.js';
import {
  type ImportJob,
  type ImportListener,
  type ImportSummary,
  runImportJob,
} from './import-job.js';
import { pricesJob } from './import-prices.js';
import { titlesJob } from './import-titles.js';

interface CommandOptions {
  dryRun?: true;
  dateOrder?: DateOrder;
}

/** The report goes to standard output and progress to standard error, so that one can be saved. */
const consoleListener: ImportListener = {
  onProgress: (message) => console.error(message),
  onRejectedRow: (line, cause) => console.log(`line ${line}: rejected: ${cause}`),
  onWarning: (line, message) => console.log(`line ${line}: ${message}`),
};

function formatSummary(subject: string, summary: ImportSummary): string {
  const { rowCount, rejectedRowCount, warningCount } = summary;
  const { createdCount, updatedCount, unchangedCount } = summary;
  return [
    `rows: ${rowCount} read, ${rejectedRowCount} rejected, ${warningCount} with a warning`,
    `${subject}: ${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged`,
  ].join('\n');
}

function registerJob<Column extends string>(
  program: Command,
  subject: string,
  job: ImportJob<Column>,
): Command {
  return program
    .command(`import-${subject}`)
    .description(`load ${subject} from a CSV file, in one transaction`)
    .argument('<file>', 'path of the CSV file')
    .option('--dry-run', 'print the report and change nothing')
    .action(async (path: string, { dryRun, dateOrder }: CommandOptions) => {
      const source = createFileSource(path);
      await withDatabase(async ({ $client: pool }) => {
        const options = { isDryRun: dryRun === true, dateOrder, listener: consoleListener };
        console.log(formatSummary(subject, await runImportJob(pool, job, source, options)));
        if (dryRun) console.log('dry run: nothing was changed');
      });
    });
}

export function registerImportCommands(program: Command): void {
  const dateOrderOption = new Option(
    '--date-order <order>',
    'how to read 01/02/2024 (default: day_first)',
  ).choices(DATE_ORDERS);
  registerJob(program, 'titles', titlesJob);
  registerJob(program, 'editions', editionsJob).addOption(dateOrderOption);
  registerJob(program, 'prices', pricesJob).addOption(dateOrderOption);
}
