import { z } from 'zod';

import type { operations } from '../../api/schema.generated';
import type { Schemas } from '../../api/types';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../../lib/domain';
import { parseJsonAs } from '../../lib/json';
import type { PickedDocument } from '../../services/files';
import type { AppServices } from '../../services/types';

const UPLOAD_TIMEOUT_MS = 180_000;
/** A denylist, because a document provider may report a CSV file with no extension. */
const OTHER_FILE_TYPE = /\.(xlsx?|ods|numbers|pdf|docx?|zip|json|xml|jpe?g|png)$/i;

/** The limits as the text for users states them. */
export const IMPORT_LIMITS = {
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxMegabytes: MAX_IMPORT_BYTES / 1024 / 1024,
};

export type ImportAnswers = NonNullable<operations['previewImport']['parameters']['query']>;

export type RefusalCause =
  | 'too_large'
  | 'too_many_rows'
  | 'not_csv'
  | 'missing_columns'
  | 'empty'
  | 'unreadable'
  | 'offline'
  | 'busy'
  | 'unreachable';

export type PreviewResult =
  | { status: 'read'; preview: Schemas['ImportPreview'] }
  | { status: 'refused'; cause: RefusalCause };

const fileErrorSchema = z.object({ code: z.enum(['not_csv', 'missing_columns', 'too_many_rows']) });

function findLocalRefusal({ name, byteCount }: PickedDocument): RefusalCause | null {
  if (OTHER_FILE_TYPE.test(name)) return 'not_csv';
  if (byteCount > MAX_IMPORT_BYTES) return 'too_large';
  return byteCount === 0 ? 'empty' : null;
}

function getReplyRefusal({ status, body }: { status: number; body: string }): RefusalCause {
  if (status === 413) return 'too_large';
  if (status === 429) return 'busy';
  return parseJsonAs(body, fileErrorSchema)?.code ?? 'unreachable';
}

/** The server stores nothing, so each answer to a question sends the file again. */
export async function requestPreview(
  { apiUrl, fileTransfer }: Pick<AppServices, 'apiUrl' | 'fileTransfer'>,
  file: PickedDocument,
  answers: ImportAnswers = {},
): Promise<PreviewResult> {
  const localRefusal = findLocalRefusal(file);
  if (localRefusal) return { status: 'refused', cause: localRefusal };

  const query = new URLSearchParams(Object.entries(answers).filter(([, value]) => value));
  const reply = await fileTransfer
    .uploadFile(file.uri, {
      url: `${apiUrl}/collection-import/preview?${query}`,
      headers: { 'Content-Type': 'text/csv' },
      timeoutMs: UPLOAD_TIMEOUT_MS,
    })
    .catch(() => null);
  if (reply === null) return { status: 'refused', cause: 'unreachable' };
  if (reply.status !== 200) return { status: 'refused', cause: getReplyRefusal(reply) };

  const preview = JSON.parse(reply.body) as Schemas['ImportPreview'];
  return preview.rows.length > 0
    ? { status: 'read', preview }
    : { status: 'refused', cause: 'empty' };
}
