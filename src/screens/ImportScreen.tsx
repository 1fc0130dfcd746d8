import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ImportQuestions } from '../features/import-export/ImportQuestions';
import { ImportReading } from '../features/import-export/ImportReading';
import { ImportRefusal } from '../features/import-export/ImportRefusal';
import { ImportReview } from '../features/import-export/ImportReview';
import { ImportStart } from '../features/import-export/ImportStart';
import { useImportFile } from '../features/import-export/useImportFile';
import type { RootRoutes } from '../navigation/routes';

export function ImportScreen({
  navigation,
}: NativeStackScreenProps<RootRoutes, 'Import'>): ReactElement {
  const { t } = useTranslation();
  const { step, pickFile, readFile, restart } = useImportFile();
  const request = step.name === 'start' ? null : step.request;

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'start':
        return <ImportStart onPickFile={pickFile} />;
      case 'reading':
        return <ImportReading onCancel={restart} />;
      case 'refused':
        return (
          <ImportRefusal
            cause={step.cause}
            onRetry={() => (request ? readFile(request) : pickFile())}
            onPickFile={pickFile}
          />
        );
      case 'questions':
        return (
          <ImportQuestions
            questions={step.questions}
            onAnswer={(answers) => readFile({ ...step.request, answers })}
            onPickFile={pickFile}
          />
        );
      case 'preview':
        return <ImportReview checkedRows={step.rows} onPickFile={pickFile} onRestart={restart} />;
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('importFile.heading')}
        caption={request?.file.name}
        onBack={navigation.goBack}
        isCentered
      />
      {renderStep()}
    </Screen>
  );
}
