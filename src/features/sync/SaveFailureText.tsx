import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';

/** For use inside a sheet, which would cover a toast. */
export function SaveFailureText(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text role="alert" variant="small" color="error">
      {t('common.saveFailed')}
    </Text>
  );
}
