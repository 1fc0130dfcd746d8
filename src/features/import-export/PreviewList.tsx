import { FlashList } from '@shopify/flash-list';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TitleSummary } from '../../api/types';
import { BreakdownCard } from '../../components/BreakdownCard';
import { Chip, ChipRow } from '../../components/Chip';
import { groupBy } from '../../lib/arrays';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { GROUP_COLORS } from './groupColors';
import { isAdded, needsReview, type PlannedRow, ROW_GROUPS, type RowGroup } from './planRows';
import { PreviewRow } from './PreviewRow';
import { TitleChoiceSheet } from './TitleChoiceSheet';
import type { RowChoices } from './useRowChoices';

type RowFilter = 'all' | 'review' | RowGroup;

const FILTERS: RowFilter[] = ['all', 'review', ...ROW_GROUPS];

function groupByFilter(rows: PlannedRow[]): Map<RowFilter, PlannedRow[]> {
  return groupBy<PlannedRow, RowFilter>(rows, (row) => row.group)
    .set('all', rows)
    .set('review', rows.filter(needsReview));
}

export function PreviewList({ choices }: { choices: RowChoices }): ReactElement {
  const { t } = useTranslation();
  const { rows } = choices;
  const [chosenFilter, setChosenFilter] = useState<RowFilter>('all');
  const [openRow, setOpenRow] = useState<PlannedRow | null>(null);
  const rowsByFilter = useMemo(() => groupByFilter(rows), [rows]);
  const countRows = (filter: RowFilter): number => rowsByFilter.get(filter)?.length ?? 0;
  const activeFilter = countRows(chosenFilter) > 0 ? chosenFilter : 'all';
  const addedCount = rows.filter(isAdded).length;

  function chooseTitle(row: PlannedRow, title: TitleSummary | null): void {
    setOpenRow(null);
    void choices.chooseTitle(row, title);
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.summary}>
        <BreakdownCard
          total={addedCount}
          label={t('importFile.summary', {
            count: addedCount,
            rows: t('importFile.rowCount', { count: rows.length }),
          })}
          parts={ROW_GROUPS.filter((group) => countRows(group) > 0).map((group) => ({
            label: t(`importFile.filters.${group}`),
            count: countRows(group),
            color: GROUP_COLORS[group],
          }))}
        />
      </View>
      <ChipRow>
        {FILTERS.filter((filter) => countRows(filter) > 0).map((filter) => (
          <Chip
            key={filter}
            label={t(`importFile.filters.${filter}`)}
            leadingIcon={filter === 'review' ? CircleQuestionMark : undefined}
            count={filter === 'review' ? countRows(filter) : undefined}
            isSelected={filter === activeFilter}
            onPress={() => setChosenFilter(filter)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <>
      <FlashList
        data={rowsByFilter.get(activeFilter)}
        keyExtractor={(row) => String(row.source.line)}
        renderItem={({ item }) => (
          <PreviewRow row={item} onToggle={choices.toggleRow} onChooseTitle={setOpenRow} />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {openRow && (
        <TitleChoiceSheet
          row={openRow}
          onChoose={(title) => chooseTitle(openRow, title)}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 8,
    paddingTop: 4,
    paddingBottom: 8,
  },
  summary: { paddingHorizontal: GUTTER },
});
