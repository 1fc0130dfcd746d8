import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { countOwnedTitles } from '../../database/titles';
import { useIsOnline, usePreference } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { useLocalQuery } from '../../state/useLocalQuery';
import { usePremiumGate } from '../billing/usePremiumGate';

export function OfflineModeRow(): ReactElement {
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = usePremiumGate('offline');
  const [isOn, setIsOn] = usePreference('isOfflineModeOn');
  const label = t('settings.offline.label');

  if (isLocked) {
    const turnOn = (): void => runIfUnlocked(() => setIsOn(true));
    return <ListRow icon={WifiOff} label={label} isLocked onPress={turnOn} />;
  }
  return (
    <View>
      <ListRow
        icon={WifiOff}
        label={label}
        accessory={<Toggle label={label} value={isOn} onChange={setIsOn} />}
      />
      {isOn && <OfflineProgress />}
    </View>
  );
}

/** Shown while titles or covers of the collection are not on the device yet. */
function OfflineProgress(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const covers = useStore(useRuntime().offlineCoverStore);
  const { data: titles } = useLocalQuery(['ownedTitleCounts'], countOwnedTitles, {
    isEnabled: useIsFocused(),
  });

  if (titles === undefined) return null;
  const storedCount = titles.storedCount + covers.storedPaths.size;
  const missingCount = titles.missingCount + covers.missingCount;
  if (missingCount === 0) return null;

  const fraction = storedCount / (storedCount + missingCount);
  return (
    <View style={styles.progress}>
      <ProgressBar label={t('settings.offline.progress')} fraction={fraction} />
      <View style={styles.captions}>
        <Text variant="small" color="textSecondary" style={styles.caption}>
          {t(isOnline ? 'settings.offline.progress' : 'settings.offline.paused')}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('settings.offline.percent', { percent: Math.floor(fraction * 100) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingLeft: 46, paddingRight: 14, paddingBottom: 12 },
  captions: { flexDirection: 'row', gap: 12 },
  caption: { flex: 1 },
});
