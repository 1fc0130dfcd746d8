import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import type { OwnedItem } from '../../database/collectionItem';
import { usePremiumGate } from '../billing/usePremiumGate';
import { EditItemSheet } from '../item-form/EditItemSheet';
import { useWriteGate } from '../offline/WriteGate';
import { DeleteItemSheet } from './DeleteItemSheet';
import { useQuickEdit } from './useQuickEdit';

export function ItemActions({ item }: { item: OwnedItem }): ReactElement {
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = usePremiumGate('favorites');
  const { runIfWritable } = useWriteGate();
  const saveFields = useQuickEdit(item.id);
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const isFavorite = !isLocked && item.favorite;
  return (
    <>
      <IconButton
        icon={Star}
        label={t(isFavorite ? 'editionDetail.removeFavorite' : 'editionDetail.addFavorite')}
        variant="translucent"
        color={isFavorite ? 'warning' : 'text'}
        isFilled={isFavorite}
        isLocked={isLocked}
        onPress={() => runIfUnlocked(() => saveFields({ favorite: !item.favorite }))}
      />
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        variant="translucent"
        onPress={() => runIfWritable(() => setOpenSheet('edit'))}
      />
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        variant="translucent"
        onPress={() => runIfWritable(() => setOpenSheet('delete'))}
      />
      {openSheet === 'edit' && <EditItemSheet item={item} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'delete' && <DeleteItemSheet item={item} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
