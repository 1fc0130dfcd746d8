import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Skeleton } from '../components/Skeleton';
import { useSavedChangeToast } from '../features/item-form/useSavedChangeToast';
import { ManualEntryForm } from '../features/manual-entry/ManualEntryForm';
import { useInitialInput } from '../features/manual-entry/useInitialInput';
import { useRecordScanChange } from '../features/scan/useRecordScanChange';
import type { RootRoutes } from '../navigation/routes';
import { FIELD_HEIGHT } from '../theme/metrics';

export function ManualEntryScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'ManualEntry'>): ReactElement {
  const { t } = useTranslation();
  const { scanOutcome, ...prefill } = route.params ?? {};
  const initialInput = useInitialInput(prefill);
  const recordScanChange = useRecordScanChange();
  const showSavedChange = useSavedChangeToast();
  const isFromScan = scanOutcome !== undefined;
  return (
    <Screen>
      <ScreenHeader title={t('manualEntry.heading')} isCentered onBack={navigation.goBack} />
      {initialInput ? (
        <ManualEntryForm
          initialInput={initialInput}
          isUnknownBarcode={scanOutcome === 'unknown'}
          offersSearch={isFromScan}
          onSaved={isFromScan ? recordScanChange : showSavedChange}
        />
      ) : (
        <ScreenScrollView>
          <Skeleton height={FIELD_HEIGHT} />
          <Skeleton height={FIELD_HEIGHT * 2} />
          <Skeleton height={FIELD_HEIGHT} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
