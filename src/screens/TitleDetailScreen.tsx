import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useBarcodeParam } from '../features/search/useBarcodeParam';
import { TitleDetail } from '../features/title-detail/TitleDetail';
import { useAddEditionSheet } from '../features/title-detail/useAddEditionSheet';
import type { DetailRoutes } from '../navigation/routes';

export function TitleDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<DetailRoutes, 'TitleDetail'>): ReactElement {
  const { barcode } = useBarcodeParam(navigation, route.params.barcode);
  const addSheet = useAddEditionSheet();
  return (
    <>
      <TitleDetail
        titleId={route.params.titleId}
        barcode={barcode}
        onAddEdition={addSheet.open}
        onBack={navigation.goBack}
      />
      {addSheet.element}
    </>
  );
}
