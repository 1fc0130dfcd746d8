import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function CollectionSection({ onOpenExport }: { onOpenExport: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('common.tabs.collection')}>
      <ListCard>
        <ListRow
          icon={Download}
          label={t('importFile.link')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow icon={Share} label={t('exportFile.link')} onPress={onOpenExport} />
      </ListCard>
    </Section>
  );
}
