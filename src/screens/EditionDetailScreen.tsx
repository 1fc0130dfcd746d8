import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function EditionDetailScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.collection')} />
    </Screen>
  );
}
