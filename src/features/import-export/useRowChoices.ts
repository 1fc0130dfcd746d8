import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TitleSummary } from '../../api/types';
import { useShowToast } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { type CheckedRow, checkRows } from './checkRows';
import { linkCandidate } from './draftRows';
import { isAdded, type PlannedRow, planRows } from './planRows';

export interface RowChoices {
  rows: PlannedRow[];
  hasChoices: boolean;
  toggleRow: (row: PlannedRow) => void;
  chooseTitle: (row: PlannedRow, title: TitleSummary | null) => Promise<void>;
}

/** Applies the user's choices to the rows of a preview. */
export function useRowChoices(initialRows: CheckedRow[]): RowChoices {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const showToast = useShowToast();
  const [checkedRows, setCheckedRows] = useState(initialRows);
  const [inclusionsByLine, setInclusionsByLine] = useState(new Map<number, boolean>());
  const rows = useMemo(
    () => planRows(checkedRows, inclusionsByLine),
    [checkedRows, inclusionsByLine],
  );

  async function chooseTitle(row: PlannedRow, title: TitleSummary | null): Promise<void> {
    try {
      const linkedRows = await checkRows(database, [linkCandidate(row, title)]);
      setCheckedRows((current) =>
        current.flatMap((other) => (other.source === row.source ? linkedRows : other)),
      );
    } catch (error) {
      services.crashReporter.reportError(error, 'chooseImportTitle');
      showToast({ message: t('ownership.checkFailed'), tone: 'error' });
    }
  }

  return {
    rows,
    hasChoices: checkedRows !== initialRows || inclusionsByLine.size > 0,
    toggleRow: (row) =>
      setInclusionsByLine((current) => new Map(current).set(row.source.line, !isAdded(row))),
    chooseTitle,
  };
}
