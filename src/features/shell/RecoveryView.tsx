import DiscAlbum from 'lucide-react-native/icons/disc-album';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useScheme } from '../../theme/ThemeProvider';

export function RecoveryView({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const scheme = useScheme();
  return (
    <Screen>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon={DiscAlbum}
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      >
        <Button label={t('common.recovery.restart')} icon={RotateCw} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}
