import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH, MAX_YEAR, MIN_YEAR } from '../../lib/domain';
import { FormatField } from '../item-form/FormatField';
import { FormRow } from '../item-form/FormRow';
import { FormTextField } from '../item-form/FormTextField';
import { LinkedTitleList } from './LinkedTitleList';
import type { ManualEntryInput } from './manualEntrySchema';
import { TitleSuggestions } from './TitleSuggestions';
import { useLinkedTitles } from './useLinkedTitles';

interface ManualEditionFieldsProps {
  focusesTitle?: boolean;
  /** Shown right under the title, where the keyboard does not hide it. */
  children?: ReactNode;
}

export function ManualEditionFields({
  focusesTitle,
  children,
}: ManualEditionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const title = useWatch<ManualEntryInput, 'title'>({ name: 'title' });
  const links = useLinkedTitles();
  return (
    <>
      <FormTextField
        name="title"
        label={t('manualEntry.title')}
        placeholder={t('manualEntry.titlePlaceholder')}
        autoFocus={focusesTitle}
        autoCorrect={false}
        returnKeyType="done"
        getError={(value) =>
          value.trim() === ''
            ? t('manualEntry.errors.titleRequired')
            : t('manualEntry.errors.titleTooLong', { max: MAX_TITLE_LENGTH })
        }
      />
      {children}
      {links.linkedTitles.length === 0 ? (
        <TitleSuggestions name={title} excludedIds={[]} onSelect={links.linkTitle} />
      ) : (
        <LinkedTitleList links={links} />
      )}
      <FormatField />
      <FormRow>
        <FormTextField
          name="barcode"
          label={t('manualEntry.barcode')}
          placeholder={t('itemForm.optional')}
          inputMode="numeric"
          getError={() => t('manualEntry.errors.barcode')}
        />
        <FormTextField
          name="year"
          label={t('manualEntry.year')}
          placeholder={t('itemForm.optional')}
          inputMode="numeric"
          getError={() => t('manualEntry.errors.year', { min: MIN_YEAR, max: MAX_YEAR })}
        />
      </FormRow>
    </>
  );
}
