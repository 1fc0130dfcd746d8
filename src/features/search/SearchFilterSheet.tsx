import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { FORMATS, MAX_YEAR, MEDIA_TYPES, MIN_YEAR } from '../../lib/domain';
import { NO_SEARCH_FILTERS, type SearchFilters } from '../../state/searchFilters';
import { GUTTER } from '../../theme/metrics';
import { ANY, filterFormSchema, toFilterFormValues, type YearError } from './filterForm';

const DECADES = [2020, 2010, 2000, 1990, 1980, 1970, 1960, 1950];

interface SearchFilterSheetProps {
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
  onClose: () => void;
}

export function SearchFilterSheet({
  filters,
  onApply,
  onClose,
}: SearchFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setValue, clearErrors } = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: toFilterFormValues(filters),
  });
  const [yearFrom, yearTo] = useWatch({ control, name: ['yearFrom', 'yearTo'] });
  const apply = handleSubmit((newFilters) => {
    onApply(newFilters);
    onClose();
  });

  function renderChoice(
    name: 'format' | 'mediaType',
    options: { value: string; label: string }[],
  ): ReactElement {
    const label = t(`search.filters.${name}`);
    return (
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <FormField label={label}>
            <SegmentedControl
              label={label}
              options={[{ value: ANY, label: t('search.filters.any') }, ...options]}
              value={field.value}
              onChange={field.onChange}
            />
          </FormField>
        )}
      />
    );
  }

  function renderYear(name: 'yearFrom' | 'yearTo'): ReactElement {
    const label = t(`search.filters.${name}`);
    return (
      <Controller
        control={control}
        name={name}
        rules={{ deps: ['yearFrom', 'yearTo'] }}
        render={({ field, fieldState: { error } }) => (
          <FormField
            label={label}
            error={
              error &&
              t(`search.filters.${error.message as YearError}`, { min: MIN_YEAR, max: MAX_YEAR })
            }
            style={styles.half}
          >
            <TextField
              label={label}
              placeholder={t('search.filters.anyYear')}
              inputMode="numeric"
              maxLength={4}
              hasError={error !== undefined}
              value={field.value}
              onChangeText={field.onChange}
            />
          </FormField>
        )}
      />
    );
  }

  function renderDecade(firstYear: number): ReactElement {
    const lastYear = firstYear + 9;
    const isSelected = yearFrom === String(firstYear) && yearTo === String(lastYear);
    return (
      <Chip
        key={firstYear}
        label={t('search.filters.decade', { year: firstYear })}
        isSelected={isSelected}
        onPress={() => {
          setValue('yearFrom', isSelected ? '' : String(firstYear));
          setValue('yearTo', isSelected ? '' : String(lastYear));
          clearErrors();
        }}
      />
    );
  }

  return (
    <Sheet
      title={t('search.filters.title')}
      onClose={onClose}
      footer={
        <View style={styles.row}>
          <Button
            label={t('search.filters.reset')}
            variant="secondary"
            onPress={() => reset(toFilterFormValues(NO_SEARCH_FILTERS))}
          />
          <Button
            label={t('search.filters.apply')}
            onPress={() => void apply()}
            style={styles.half}
          />
        </View>
      }
    >
      {renderChoice(
        'format',
        FORMATS.map((value) => ({ value, label: t(`common.formats.${value}`) })),
      )}
      {renderChoice(
        'mediaType',
        MEDIA_TYPES.map((value) => ({ value, label: t(`common.mediaTypes.${value}`) })),
      )}
      <View style={styles.row}>
        {renderYear('yearFrom')}
        {renderYear('yearTo')}
      </View>
      <View style={styles.decades}>
        <ChipRow>{DECADES.map(renderDecade)}</ChipRow>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  half: { flex: 1 },
  decades: { marginHorizontal: -GUTTER, marginTop: -4 },
});
