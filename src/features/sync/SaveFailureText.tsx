import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertText } from '../../components/AlertText';

/** For use inside a sheet, which would cover a toast. */
export function SaveFailureText(): ReactElement {
  const { t } = useTranslation();
  return <AlertText>{t('common.saveFailed')}</AlertText>;
}
