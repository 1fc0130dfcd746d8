import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { OptionList } from '../../components/OptionList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { type ListingSort, SORT_DIRECTIONS, SORT_KEYS } from '../../database/listing';
import { usePreference } from '../../state/hooks';

const DEFAULT_DIRECTIONS: Record<ListingSort['key'], ListingSort['direction']> = {
  title: 'ascending',
  added: 'descending',
  year: 'descending',
  format: 'ascending',
};

export function SortSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [sort, setSort] = usePreference('collectionSort');
  return (
    <Sheet
      title={t('collection.sort.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <OptionList
        label={t('collection.sort.title')}
        options={SORT_KEYS.map((key) => ({
          value: key,
          label: t(`collection.sort.${key}Key.label`),
        }))}
        value={sort.key}
        onChange={(key) => setSort({ key, direction: DEFAULT_DIRECTIONS[key] })}
      />
      <SegmentedControl
        label={t('collection.sort.direction')}
        options={SORT_DIRECTIONS.map((direction) => ({
          value: direction,
          label: t(`collection.sort.${sort.key}Key.${direction}`),
        }))}
        value={sort.direction}
        onChange={(direction) => setSort({ key: sort.key, direction })}
      />
    </Sheet>
  );
}
