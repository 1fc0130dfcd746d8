import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_ITEM_FIELDS, type OwnedItem } from '../../database/collectionItem';
import type { Format } from '../../lib/domain';
import { usePreference, useServices } from '../../state/hooks';
import { type ItemInput, toItemInput } from './itemSchema';

/** Returns the initial values of a form that adds an item. Only the condition is remembered. */
export function useNewItemInput(format: Format | null): ItemInput {
  const { language } = useTranslation().i18n;
  const [condition] = usePreference('lastCondition');
  return toItemInput({ ...DEFAULT_ITEM_FIELDS, condition }, { format, photoUri: null, language });
}

/** Returns the values that `item` had when the form opened. */
export function useEditedItemInput(item: OwnedItem): ItemInput {
  const { language } = useTranslation().i18n;
  const { fileStorage } = useServices();
  const [input] = useState(() => {
    const photoUri = item.personalCoverPath && fileStorage.getUri(item.personalCoverPath);
    return toItemInput(item, { format: item.edition.format, photoUri, language });
  });
  return input;
}
