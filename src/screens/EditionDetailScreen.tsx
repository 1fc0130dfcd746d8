import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useItem } from '../features/collection/useItem';
import { EditionDetail } from '../features/edition-detail/EditionDetail';
import { useEditItemSheet } from '../features/edition-detail/useEditItemSheet';
import type { DetailRoutes } from '../navigation/routes';

export function EditionDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<DetailRoutes, 'EditionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { data: item, isError, refetch } = useItem(route.params.itemId);
  const editSheet = useEditItemSheet(item);
  const isFocused = useIsFocused();

  // The item was deleted here, in another tab or on another device.
  useEffect(() => {
    if (item === null && isFocused) navigation.goBack();
  }, [item, isFocused, navigation]);

  if (item) {
    return (
      <>
        <EditionDetail
          key={item.id}
          item={item}
          onEdit={editSheet.open}
          onBack={navigation.goBack}
        />
        {editSheet.element}
      </>
    );
  }
  return (
    <Screen>
      {isError && (
        <>
          <ScreenHeader title={t('common.tabs.collection')} onBack={navigation.goBack} />
          <ErrorState title={t('collection.loadFailed')} onRetry={() => void refetch()} />
        </>
      )}
    </Screen>
  );
}
