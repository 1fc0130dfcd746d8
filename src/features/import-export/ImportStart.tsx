import Eye from 'lucide-react-native/icons/eye';
import FileUp from 'lucide-react-native/icons/file-up';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGenreCovers } from '../../api/useGenreCovers';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { removeDuplicates } from '../../lib/arrays';
import { useIsOnline } from '../../state/hooks';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/metrics';
import { ActionFooter } from './ActionFooter';
import type { FanCover } from './CoverFan';
import { IMPORT_LIMITS } from './requestPreview';
import { TransferHero } from './TransferHero';

const APP_NAMES = ['CLZ Movies', 'Libib', 'My Movies', 'Blu-ray.com', 'iCollect', 'Cinérayon'];
const FALLBACK_FORMATS = ['bluray', 'dvd', 'uhd4k'] as const;
const TIP_ICONS = { columns: ScanBarcode, preview: Eye, privacy: ShieldCheck };

function usePopularCovers(): FanCover[] {
  const { t } = useTranslation();
  const { data: genres = [] } = useGenreCovers();
  const posterUrls = removeDuplicates(genres.flatMap((genre) => genre.posterUrls.slice(0, 1)));
  return FALLBACK_FORMATS.map((format, index) => ({
    title: t(`common.formats.${format}`),
    coverUrl: posterUrls[index] ?? null,
  }));
}

export function ImportStart({ onPickFile }: { onPickFile: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const covers = usePopularCovers();
  return (
    <>
      <ScreenScrollView tabIndex={0}>
        <TransferHero
          direction="import"
          covers={covers}
          title={t('importFile.start.title')}
          message={t('importFile.start.message')}
        />
        <Section title={t('importFile.start.apps')}>
          <View style={styles.apps}>
            {[...APP_NAMES, t('importFile.start.spreadsheet')].map((name) => (
              <View key={name} style={styles.app}>
                <Text variant="label">{name}</Text>
              </View>
            ))}
          </View>
        </Section>
        <ListCard>
          {(['columns', 'preview', 'privacy'] as const).map((tip) => (
            <ListRow key={tip} icon={TIP_ICONS[tip]} label={t(`importFile.start.tips.${tip}`)} />
          ))}
        </ListCard>
      </ScreenScrollView>
      <ActionFooter>
        {!isOnline && (
          <Banner
            tone="neutral"
            icon={WifiOff}
            title={t('importFile.refusals.offline.title')}
            message={t('importFile.refusals.offline.message')}
          />
        )}
        <Button
          label={t('importFile.start.pick')}
          icon={FileUp}
          isDisabled={!isOnline}
          onPress={onPickFile}
        />
        <Text variant="small" color="textSecondary" align="center">
          {t('importFile.start.limits', IMPORT_LIMITS)}
        </Text>
      </ActionFooter>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  apps: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  app: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.elevated,
  },
}));
