import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { OwnedItem } from '../../database/collectionItem';
import { type Conflict, findConflictsOfItems } from '../../database/conflicts';
import { useAccount } from '../../state/hooks';
import { useLocalQuery } from '../../state/useLocalQuery';
import { ConflictSheet } from './ConflictSheet';
import { getRejectionKey } from './RejectionList';
import { StatusLine } from './StatusLine';
import { useSyncStatus } from './SyncProvider';

const APPEARANCES = {
  local: { icon: Smartphone, color: 'textSecondary' },
  paused: { icon: CloudOff, color: 'textSecondary' },
  pending: { icon: CloudUpload, color: 'textSecondary' },
  synced: { icon: CloudCheck, color: 'success' },
} as const;

function getDisplayedState(item: OwnedItem, userId: string | undefined): keyof typeof APPEARANCES {
  if (item.userId === null) return 'local';
  if (item.userId !== userId) return 'paused';
  return item.syncState === 'pending' ? 'pending' : 'synced';
}

/** One line with the item's sync state, or a banner that opens the review of its conflict. */
export function ItemSyncStatus({ item }: { item: OwnedItem }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const rejection = useSyncStatus().rejections.find(({ itemId }) => itemId === item.id);
  const { data: conflicts } = useLocalQuery(['itemConflicts', item.id], (database) =>
    findConflictsOfItems(database, [item.id]),
  );
  const [reviewedConflict, setReviewedConflict] = useState<Conflict | null>(null);

  function renderStatus(): ReactElement {
    const conflict = conflicts?.[0];
    if (conflict) {
      return (
        <Touchable onPress={() => setReviewedConflict(conflict)}>
          <Banner tone="warning" icon={GitCompareArrows} title={t('sync.item.conflict')}>
            <Text variant="smallStrong" color="accent">
              {t('sync.item.review')}
            </Text>
          </Banner>
        </Touchable>
      );
    }
    if (rejection) {
      const label = t(getRejectionKey(rejection));
      return <StatusLine isCentered icon={CloudAlert} color="error" label={label} />;
    }
    const state = getDisplayedState(item, account?.id);
    return <StatusLine isCentered {...APPEARANCES[state]} label={t(`sync.item.${state}`)} />;
  }

  return (
    <>
      {renderStatus()}
      {reviewedConflict && (
        <ConflictSheet conflict={reviewedConflict} onClose={() => setReviewedConflict(null)} />
      )}
    </>
  );
}
