import { useState } from 'react';

import type { PickedDocument } from '../../services/files';
import { useRuntime } from '../../state/RuntimeProvider';
import { type CheckedRow, checkRows } from './checkRows';
import { buildDraftRows } from './draftRows';
import { type FileQuestions, findFileQuestions } from './fileQuestions';
import { type ImportAnswers, type RefusalCause, requestPreview } from './requestPreview';
import { useAbortableTask } from './useAbortableTask';

export interface FileRequest {
  file: PickedDocument;
  /** Absent until the user has seen the questions. */
  answers?: ImportAnswers;
}

export type ImportStep =
  | { name: 'start' }
  | { name: 'reading'; request: FileRequest }
  | { name: 'refused'; request: FileRequest | null; cause: RefusalCause }
  | { name: 'questions'; request: FileRequest; questions: FileQuestions }
  | { name: 'preview'; request: FileRequest; rows: CheckedRow[] };

interface ImportFile {
  step: ImportStep;
  pickFile: () => void;
  readFile: (request: FileRequest) => void;
  restart: () => void;
}

/** Takes a file from the picker to its checked rows. */
export function useImportFile(): ImportFile {
  const { services, database, connectivityStore } = useRuntime();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const task = useAbortableTask();

  async function loadStep(request: FileRequest, signal: AbortSignal): Promise<ImportStep> {
    const result = await requestPreview(services, request.file, request.answers);
    if (result.status === 'refused') {
      const isOffline = result.cause === 'unreachable' && !connectivityStore.getState().isOnline;
      return { name: 'refused', request, cause: isOffline ? 'offline' : result.cause };
    }
    const questions = request.answers ? null : findFileQuestions(result.preview);
    if (questions) return { name: 'questions', request, questions };
    const rows = await checkRows(database, buildDraftRows(result.preview), { signal });
    return { name: 'preview', request, rows };
  }

  async function runRead(
    getRequest: () => Promise<FileRequest | null>,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      const request = await getRequest();
      if (request === null || signal.aborted) return;
      setStep({ name: 'reading', request });
      const nextStep = await loadStep(request, signal);
      if (!signal.aborted) setStep(nextStep);
    } catch (error) {
      if (signal.aborted) return;
      services.crashReporter.reportError(error, 'readImportFile');
      setStep({ name: 'refused', request: null, cause: 'unreadable' });
    }
  }

  async function pickRequest(): Promise<FileRequest | null> {
    const file = await services.documentPicker.pickCsvFile();
    return file && { file };
  }

  return {
    step,
    pickFile: () => task.start((signal) => runRead(pickRequest, signal)),
    readFile: (request) => task.start((signal) => runRead(async () => request, signal)),
    restart() {
      task.abort();
      setStep({ name: 'start' });
    },
  };
}
