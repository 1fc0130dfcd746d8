import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { joinDetails } from '../../lib/text';
import { createStyles } from '../../theme/createStyles';
import { COVER_ASPECT_RATIO, GUTTER, MAX_CONTENT_WIDTH, radii } from '../../theme/metrics';
import { CatalogCover } from '../covers/CatalogCover';
import { describeFormats } from '../ownership/describeOwnership';
import { describeRow } from './describeRow';
import { GROUP_COLORS } from './groupColors';
import { isAdded, type PlannedRow } from './planRows';

const COVER_WIDTH = 48;

interface PreviewRowProps {
  row: PlannedRow;
  onToggle: (row: PlannedRow) => void;
  onChooseTitle: (row: PlannedRow) => void;
}

export function PreviewRow({ row, onToggle, onChooseTitle }: PreviewRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { source, edition, group } = row;
  const title = edition?.title ?? source.title ?? t('importFile.untitled');
  const quantity = source.item?.quantity ?? 1;
  const isLinked = edition !== null && edition.includedTitles.length > 0;
  const canChooseTitle = row.candidates.length > 0 && (isLinked || row.match?.kind !== 'certain');

  function renderAction(label: string, onPress: (row: PlannedRow) => void): ReactElement {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label}, ${title}`}
        variant="secondary"
        size="compact"
        onPress={() => onPress(row)}
      />
    );
  }

  return (
    <View style={styles.column}>
      <View style={styles.row}>
        {edition ? (
          <CatalogCover title={title} imageUrl={edition.coverUrl} width={COVER_WIDTH} />
        ) : (
          <View style={styles.noCover}>
            <Icon glyph={FileX} color="textSecondary" />
          </View>
        )}
        <View style={styles.body}>
          <View accessible style={styles.text}>
            <View style={styles.caption}>
              <Text variant="caption" color={GROUP_COLORS[group]} style={styles.group}>
                {t(`importFile.rowGroups.${group}`)}
              </Text>
              <Text variant="mono" color="textSecondary">
                {t('importFile.line', { line: source.line })}
              </Text>
            </View>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            {edition && (
              <Text variant="small">
                {joinDetails([
                  edition.year,
                  describeFormats(t, edition),
                  edition.editionName,
                  quantity > 1 && `×${quantity}`,
                ])}
              </Text>
            )}
            {describeRow(t, row).map(({ text, isWarning }, index) => (
              <Text key={index} variant="small" color={isWarning ? 'warning' : 'textSecondary'}>
                {text}
              </Text>
            ))}
          </View>
          {(canChooseTitle || row.isOptional) && (
            <View style={styles.actions}>
              {canChooseTitle && renderAction(t('importFile.chooseTitle'), onChooseTitle)}
              {row.isOptional &&
                renderAction(
                  t(isAdded(row) ? 'importFile.leaveOut' : 'importFile.addAnyway'),
                  onToggle,
                )}
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  noCover: {
    width: COVER_WIDTH,
    height: COVER_WIDTH / COVER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.elevated,
  },
  body: { flex: 1, gap: 8 },
  text: { gap: 1 },
  caption: { flexDirection: 'row', gap: 8 },
  group: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
