import { type ReactElement, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import type { Edition } from '../../api/types';
import type { TextFieldHandle } from '../../components/TextField';
import { useMeasuredSize } from '../../responsive/useMeasuredSize';
import { BarcodeResults } from './BarcodeResults';
import { CarriedBarcode } from './CarriedBarcode';
import { SearchChips } from './SearchChips';
import { SearchHeader } from './SearchHeader';
import { TitleResults } from './TitleResults';
import type { BarcodeParam } from './useBarcodeParam';
import type { SearchInput } from './useSearchInput';
import type { TitleSearch } from './useTitleSearch';

interface SearchBrowserProps {
  input: SearchInput;
  search: TitleSearch;
  carried: BarcodeParam;
  selectedTitleId: string | null;
  onOpenTitle: (titleId: string) => void;
  onAddEdition: (edition: Edition) => void;
}

/** The header, and under it the results of a text or of a barcode. */
export function SearchBrowser({
  input,
  search,
  carried,
  selectedTitleId,
  onOpenTitle,
  onAddEdition,
}: SearchBrowserProps): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize();
  const fieldRef = useRef<TextFieldHandle>(null);
  const { typedBarcode, restart } = input;

  // A new barcode is another disc in the user's hand, and the next step is to type its title.
  useEffect(() => {
    if (carried.barcode === undefined) return;
    restart('');
    fieldRef.current?.focus();
  }, [carried.barcode, restart]);

  return (
    <>
      <SearchHeader
        input={input}
        isSearching={search.status === 'loaded' && search.isOutdated}
        fieldRef={fieldRef}
      >
        {carried.barcode !== undefined && (
          <CarriedBarcode barcode={carried.barcode} onRemove={carried.remove} />
        )}
        {typedBarcode === null && <SearchChips input={input} />}
      </SearchHeader>
      <KeyboardAvoidingView behavior="padding" onLayout={handleLayout} style={styles.body}>
        {typedBarcode === null ? (
          <TitleResults
            input={input}
            search={search}
            width={width}
            carriedBarcode={carried.barcode}
            selectedTitleId={selectedTitleId}
            onOpenTitle={onOpenTitle}
          />
        ) : (
          <BarcodeResults
            barcode={typedBarcode}
            onAddEdition={onAddEdition}
            onSearchByTitle={() => {
              restart('');
              carried.set(typedBarcode);
            }}
          />
        )}
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
