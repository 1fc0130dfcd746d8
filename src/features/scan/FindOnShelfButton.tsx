import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../components/Button';
import { tabTargets, useOpenTab } from '../../navigation/useAppNavigation';

interface FindOnShelfButtonProps {
  variant?: ButtonVariant;
  /** Closes the modal sheet that holds the button. */
  onLeave?: () => void;
}

export function FindOnShelfButton({
  variant = 'secondary',
  onLeave,
}: FindOnShelfButtonProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Button
      label={t('scan.findOnShelf')}
      icon={LibraryBig}
      variant={variant}
      onPress={() => {
        onLeave?.();
        openTab(tabTargets.findInCollection());
      }}
    />
  );
}
