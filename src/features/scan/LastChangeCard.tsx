import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { SavedChange } from '../../database/savedChanges';
import { useShowToast } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { CatalogCover } from '../covers/CatalogCover';
import { describeChange, useUndoChange } from '../item-form/useSavedChangeToast';
import { countAddition } from './useRecordScanChange';

const COVER_WIDTH = 32;

/** The last disc saved, the running count and Undo. */
export function LastChangeCard(): ReactElement | null {
  const { t } = useTranslation();
  const { scanSessionStore } = useRuntime();
  const { savedCount, lastChange } = useStore(scanSessionStore);
  const undoChange = useUndoChange();
  const showToast = useShowToast();
  if (lastChange === null) return null;

  async function undo(change: SavedChange): Promise<void> {
    const session = scanSessionStore.getState();
    // The store changes before the write, so that a double tap reverts the change once.
    if (session.lastChange !== change) return;
    scanSessionStore.setState({
      savedCount: session.savedCount - countAddition(change),
      lastChange: null,
    });
    if (await undoChange(change))
      showToast({ message: t('scan.undone', { title: change.item.edition.title }) });
    else scanSessionStore.setState(session);
  }

  const { edition, personalCoverPath } = lastChange.item;
  return (
    <Card style={styles.card}>
      <CatalogCover
        title={edition.title}
        imageUrl={edition.coverUrl}
        personalCoverPath={personalCoverPath}
        width={COVER_WIDTH}
      />
      <View style={styles.text}>
        <Text variant="smallStrong" numberOfLines={2}>
          {describeChange(t, lastChange)}
        </Text>
        {savedCount > 0 && (
          <Text variant="mono" color="textSecondary">
            {t('scan.savedCount', { count: savedCount })}
          </Text>
        )}
      </View>
      <Button
        label={t('common.undo')}
        variant="plain"
        size="compact"
        onPress={() => void undo(lastChange)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingRight: 0,
  },
  text: { flex: 1, gap: 2 },
});
