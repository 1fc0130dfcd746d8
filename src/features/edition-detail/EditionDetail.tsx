import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cover } from '../../components/Cover';
import { DetailPage } from '../../components/DetailPage';
import { FigureCard, FigureRow } from '../../components/FigureCard';
import { FormatBadge } from '../../components/FormatBadge';
import { Text } from '../../components/Text';
import type { OwnedItem } from '../../database/collectionItem';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../lib/text';
import { useLayout } from '../../responsive/layout';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/metrics';
import { useCoverUri } from '../covers/useCoverUri';
import { RecommendedPriceCard } from '../prices/RecommendedPriceCard';
import { ItemSyncStatus } from '../sync/ItemSyncStatus';
import { IncludedTitles } from './IncludedTitles';
import { ItemActions } from './ItemActions';
import { ItemFacts } from './ItemFacts';

const COVER_WIDTH = { phone: 152, tablet: 190 };

interface EditionDetailProps {
  item: OwnedItem;
  onEdit: () => void;
  /** Absent in the tablet's detail pane. */
  onBack?: () => void;
}

export function EditionDetail({ item, onEdit, onBack }: EditionDetailProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPrice, formatDate } = useFormatters();
  const { isTablet, hasRail } = useLayout();
  const isCoverBesideTitle = hasRail && onBack !== undefined;
  // Beside the cover, the backdrop is too strong for secondary text.
  const subtitleColor = isCoverBesideTitle ? 'text' : 'textSecondary';
  const { edition, purchasePriceCents, purchaseDate } = item;
  // The grid's size is already cached, so the cover also shows with no connection.
  const coverUri = useCoverUri(
    { imageUrl: edition.coverUrl, personalCoverPath: item.personalCoverPath },
    'grid',
  );
  const missingPriceNote = purchasePriceCents === null ? t('editionDetail.noPrice') : undefined;

  return (
    <DetailPage
      title={edition.title}
      coverUri={coverUri}
      onBack={onBack}
      actions={<ItemActions item={item} onEdit={onEdit} />}
    >
      <View style={[styles.hero, isCoverBesideTitle && styles.wideHero]}>
        <View style={styles.cover}>
          <Cover
            title={edition.title}
            uri={coverUri}
            width={isTablet ? COVER_WIDTH.tablet : COVER_WIDTH.phone}
          />
        </View>
        <View style={[styles.details, isCoverBesideTitle && styles.wideDetails]}>
          <View style={styles.titles}>
            <Text role="heading" variant="title" align="center">
              {edition.title}
            </Text>
            {edition.editionName !== null && edition.editionName !== edition.title && (
              <Text color={subtitleColor} align="center">
                {edition.editionName}
              </Text>
            )}
            <View style={styles.summary}>
              {edition.includedFormats.map((format) => (
                <FormatBadge key={format} format={format} />
              ))}
              <Text variant="caption" color={subtitleColor}>
                {joinDetails([
                  edition.year,
                  t('collection.ownedCount', { quantity: item.quantity }),
                ])}
              </Text>
            </View>
          </View>
          <FigureRow>
            <FigureCard
              label={t('editionDetail.paid')}
              value={purchasePriceCents === null ? null : formatPrice(purchasePriceCents)}
              note={purchaseDate === null ? missingPriceNote : formatDate(purchaseDate)}
            />
            <RecommendedPriceCard edition={edition} />
          </FigureRow>
        </View>
      </View>
      <ItemSyncStatus item={item} />
      <ItemFacts item={item} />
      {edition.includedTitles.length > 0 && (
        <View style={styles.section}>
          <IncludedTitles titles={edition.includedTitles} />
        </View>
      )}
    </DetailPage>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { gap: 14 },
  wideHero: { flexDirection: 'row', gap: 20 },
  details: { gap: 12 },
  wideDetails: { flex: 1, alignSelf: 'flex-end' },
  titles: { alignItems: 'center', gap: 2, paddingBottom: 4 },
  cover: {
    alignSelf: 'center',
    borderRadius: radii.cover,
    boxShadow: `0 12px 32px ${colors.shadow}`,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 4,
  },
  section: { marginTop: 8 },
}));
