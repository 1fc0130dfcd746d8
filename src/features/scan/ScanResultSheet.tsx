import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { AddEditionFlow } from '../item-form/AddEditionFlow';
import { CheckingSheet } from './CheckingSheet';
import { MatchListSheet } from './MatchListSheet';
import { ProblemSheet } from './ProblemSheet';
import { ScanSheet } from './ScanSheet';
import type { Scanner } from './useScanner';

export function ScanResultSheet({ scanner }: { scanner: Scanner }): ReactElement | null {
  const { t } = useTranslation();
  const { result, closeResult, clearResult, openManualEntry } = scanner;
  if (result === null) return null;

  function renderFailedCheck(problem: 'failed' | 'unreachable', eans: string[]): ReactElement {
    return (
      <ProblemSheet
        key={eans.join()}
        problem={problem}
        ean={eans[0]}
        onRetry={() => void scanner.checkBarcodes(eans)}
        onManualEntry={() => openManualEntry({ barcode: eans[0], scanOutcome: 'unreachable' })}
        onClose={closeResult}
      />
    );
  }

  if (result.kind === 'checking')
    return <CheckingSheet eans={result.codes} onClose={closeResult} />;
  if (result.kind === 'failed') return renderFailedCheck('failed', result.codes);
  if (result.kind !== 'matches') {
    return (
      <ProblemSheet
        key={result.codes.join()}
        problem="unreadable"
        onRetry={clearResult}
        onManualEntry={() => openManualEntry({ scanOutcome: 'unreadable' })}
        onClose={closeResult}
      />
    );
  }

  const { matches, selected } = result;
  if (selected === null) {
    return (
      <MatchListSheet matches={matches} onChoose={scanner.chooseMatch} onClose={closeResult} />
    );
  }
  if (selected.kind !== 'edition') {
    // An unknown barcode has no sheet: useScanner opens Manual Entry.
    return selected.kind === 'unreachable'
      ? renderFailedCheck('unreachable', [selected.ean])
      : null;
  }
  return (
    <AddEditionFlow
      key={selected.edition.id}
      edition={selected.edition}
      InlineSheet={ScanSheet}
      onSaved={scanner.finishSave}
      onTouch={scanner.markTouched}
      onClose={closeResult}
    >
      {matches.length > 1 && (
        <Button
          label={t('scan.otherMatches', { count: matches.length - 1 })}
          variant="plain"
          size="compact"
          onPress={() => scanner.chooseMatch(null)}
        />
      )}
    </AddEditionFlow>
  );
}
