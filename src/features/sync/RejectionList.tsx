import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { findItemsByIds } from '../../database/itemQueries';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLocalQuery } from '../../state/useLocalQuery';
import { ItemIssueRow, MAX_ISSUE_ROW_COUNT } from './ItemIssueRow';
import { useSyncStatus } from './SyncProvider';
import type { Rejection } from './syncRun';

export function getRejectionKey({
  code,
}: Rejection): `sync.rejections.${'photo' | 'edition' | 'other'}` {
  if (code === 'invalid_cover' || code === 'unknown_cover') return 'sync.rejections.photo';
  return code === 'unknown_edition' ? 'sync.rejections.edition' : 'sync.rejections.other';
}

export function RejectionList(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rejections = useSyncStatus().rejections.slice(0, MAX_ISSUE_ROW_COUNT);
  const ids = rejections.map((rejection) => rejection.itemId);
  const { data: items = [] } = useLocalQuery(['rejectedItems', ids], (database) =>
    findItemsByIds(database, ids),
  );

  if (items.length === 0) return null;
  return (
    <Section title={t('sync.rejections.title')}>
      <ListCard>
        {items.map((item) => {
          const rejection = rejections.find(({ itemId }) => itemId === item.id);
          return (
            rejection && (
              <ItemIssueRow
                key={item.id}
                item={item}
                description={t(getRejectionKey(rejection))}
                onPress={() => navigation.navigate('EditionDetail', { itemId: item.id })}
              />
            )
          );
        })}
      </ListCard>
    </Section>
  );
}
