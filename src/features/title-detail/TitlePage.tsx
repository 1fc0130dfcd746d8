import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Edition, Title } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DetailPage } from '../../components/DetailPage';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatBarcode } from '../../lib/domain';
import { useCoverUri } from '../covers/useCoverUri';
import { OwnedSummary } from './OwnedSummary';
import { Synopsis } from './Synopsis';
import { TitleEditions } from './TitleEditions';
import { TitleHero } from './TitleHero';
import { useOpenManualEntry } from './useOpenManualEntry';

export interface TitlePageProps {
  title: Title;
  isStoredCopy: boolean;
  /** A scanned code that the catalog lacks. */
  barcode?: string;
  onAddEdition: (edition: Edition) => void;
  /** Absent in the tablet's detail pane. */
  onBack?: () => void;
}

export function TitlePage({
  title,
  isStoredCopy,
  barcode,
  onAddEdition,
  onBack,
}: TitlePageProps): ReactElement {
  const { t } = useTranslation();
  const posterUri = useCoverUri({ imageUrl: title.posterUrl }, 'grid');
  const openManualEntry = useOpenManualEntry();
  const addMissingEdition = (): void =>
    openManualEntry({ titleId: title.id, title: title.title, barcode });
  const missingKey = title.editions.length > 0 ? 'otherEdition' : 'firstEdition';

  return (
    <DetailPage title={title.title} coverUri={posterUri} onBack={onBack}>
      <View style={styles.sections}>
        <TitleHero title={title} />
        <OwnedSummary title={title} />
        {barcode !== undefined && (
          <View style={styles.scannedDisc}>
            <Banner
              tone="accent"
              icon={ScanBarcode}
              title={t('titleDetail.scannedDisc.title')}
              message={t('titleDetail.scannedDisc.message', { barcode: formatBarcode(barcode) })}
            />
            <Button label={t('titleDetail.scannedDisc.add')} onPress={addMissingEdition} />
          </View>
        )}
        {title.overview ? <Synopsis text={title.overview} /> : null}
        <TitleEditions title={title} onAdd={onAddEdition} />
        <ListCard>
          <ListRow
            icon={Plus}
            label={t(`titleDetail.${missingKey}.title`)}
            description={t(`titleDetail.${missingKey}.message`)}
            onPress={addMissingEdition}
          />
        </ListCard>
        {title.cast.length > 0 && (
          <Section title={t('titleDetail.cast')}>
            <Text>{title.cast.join(', ')}</Text>
          </Section>
        )}
        {(isStoredCopy || title.tmdbId !== null) && (
          <Text variant="small" color="textSecondary">
            {[
              isStoredCopy && t('titleDetail.storedCopy'),
              title.tmdbId !== null && t('titleDetail.attribution'),
            ]
              .filter(Boolean)
              .join('\n')}
          </Text>
        )}
      </View>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 18 },
  scannedDisc: { gap: 8 },
});
