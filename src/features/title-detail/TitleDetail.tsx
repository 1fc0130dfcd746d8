import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { GUTTER } from '../../theme/metrics';
import { TitleDetailSkeleton } from './TitleDetailSkeleton';
import { TitlePage, type TitlePageProps } from './TitlePage';
import { useTitle } from './useTitle';

interface TitleDetailProps extends Omit<TitlePageProps, 'title' | 'isStoredCopy'> {
  titleId: string;
}

/** A title's page, or the state that stands in for it. */
export function TitleDetail({ titleId, ...pageProps }: TitleDetailProps): ReactElement {
  const { t } = useTranslation();
  const state = useTitle(titleId);
  const { onBack } = pageProps;

  if (state.status === 'loading') return <TitleDetailSkeleton onBack={onBack} />;
  if (state.status === 'loaded') {
    return (
      <TitlePage
        key={titleId}
        title={state.title}
        isStoredCopy={state.isStoredCopy}
        {...pageProps}
      />
    );
  }
  return (
    <Screen>
      {onBack && (
        <View style={styles.bar}>
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
        </View>
      )}
      {state.status === 'failed' && (
        <ErrorState
          title={t('search.failed.title')}
          message={t('search.failed.message')}
          onRetry={state.retry}
        />
      )}
      {state.status === 'offline' && (
        <EmptyState
          icon={WifiOff}
          title={t('titleDetail.offline.title')}
          message={t('titleDetail.offline.message')}
        />
      )}
      {state.status === 'not_found' && (
        <EmptyState
          icon={SearchX}
          title={t('titleDetail.notFound.title')}
          message={t('titleDetail.notFound.message')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: GUTTER, paddingVertical: 8 } });
