import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/ErrorBanner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/Screen';
import { useShowToast } from '../../state/hooks';
import { useAction } from '../../state/useAction';
import { ActionFooter } from './ActionFooter';
import { buildCollectionCsv, type ExportOverview, getExportFileName } from './exportCollection';
import { TransferHero } from './TransferHero';

const FACT_ICONS = { fields: ListChecks, photos: ImageOff, spreadsheet: Table };

export function ExportSummary({ overview }: { overview: ExportOverview }): ReactElement {
  const { t, i18n } = useTranslation();
  const showToast = useShowToast();
  const share = useAction('exportCollection', async ({ database, services }) => {
    const text = await buildCollectionCsv(database, i18n.language === 'fr' ? 'fr' : 'en');
    const outcome = await services.shareSheet.shareTextFile({
      name: getExportFileName(),
      mimeType: 'text/csv',
      text,
    });
    if (outcome === 'shared') showToast({ message: t('exportFile.shared') });
  });
  return (
    <>
      <ScreenScrollView tabIndex={0}>
        <TransferHero
          direction="export"
          covers={overview.firstEditions}
          title={t('exportFile.title', { count: overview.itemCount })}
          message={t('exportFile.message')}
        />
        <ListCard>
          {(['photos', 'fields', 'spreadsheet'] as const).map((fact) => (
            <ListRow
              key={fact}
              icon={FACT_ICONS[fact]}
              label={t(`exportFile.facts.${fact}.label`)}
              description={t(`exportFile.facts.${fact}.description`)}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
      <ActionFooter>
        {share.hasFailed && (
          <ErrorBanner
            icon={CircleAlert}
            title={t('exportFile.failed.title')}
            message={t('exportFile.failed.message')}
          />
        )}
        <Button
          label={t('exportFile.share')}
          icon={Share}
          isBusy={share.isRunning}
          onPress={share.run}
        />
      </ActionFooter>
    </>
  );
}
