import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatBarcode } from '../../lib/domain';
import { EditionSummary } from '../item-form/EditionSummary';
import type { OwnershipStatus } from '../ownership/getOwnershipStatus';
import { STATUS_SIGNALS } from '../ownership/statusSignals';
import { useAnnouncement } from '../ownership/useAnnouncement';
import type { ScanMatch } from './scanMatches';
import { ScanSheet } from './ScanSheet';

interface MatchListSheetProps {
  matches: ScanMatch[];
  onChoose: (match: ScanMatch) => void;
  onClose: () => void;
}

/** Asks which of several editions or barcodes the user is holding. */
export function MatchListSheet({ matches, onChoose, onClose }: MatchListSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasEditions = matches.some((match) => match.kind === 'edition');
  const title = t(hasEditions ? 'scan.chooseEdition' : 'scan.chooseBarcode');
  useAnnouncement(title, 'selection');
  return (
    <ScanSheet title={title} onClose={onClose}>
      <ListCard>
        {matches.map((match) =>
          match.kind === 'edition' ? (
            <Touchable key={match.edition.id} onPress={() => onChoose(match)} style={styles.row}>
              <EditionSummary edition={match.edition} isCompact>
                <StatusLabel status={match.status} />
              </EditionSummary>
              <Icon glyph={ChevronRight} size={16} color="textSecondary" />
            </Touchable>
          ) : (
            <ListRow
              key={match.ean}
              icon={ScanBarcode}
              label={formatBarcode(match.ean)}
              description={t(match.kind === 'unknown' ? 'scan.notInCatalog' : 'scan.notChecked')}
              onPress={() => onChoose(match)}
            />
          ),
        )}
      </ListCard>
    </ScanSheet>
  );
}

function StatusLabel({ status }: { status: OwnershipStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'not_owned' || status === 'catalog_unreachable') return null;
  return (
    <Text variant="smallStrong" color={STATUS_SIGNALS[status].tone}>
      {t(`scan.statuses.${status}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: 10,
  },
});
