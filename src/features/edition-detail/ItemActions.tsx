import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import type { OwnedItem } from '../../database/collectionItem';
import { usePremiumGate } from '../billing/usePremiumGate';
import { useWriteGate } from '../offline/WriteGate';
import { DeleteItemSheet } from './DeleteItemSheet';
import { useQuickEdit } from './useQuickEdit';

interface ItemActionsProps {
  item: OwnedItem;
  onEdit: () => void;
}

export function ItemActions({ item, onEdit }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = usePremiumGate('favorites');
  const { runIfWritable } = useWriteGate();
  const saveFields = useQuickEdit(item.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const isFavorite = !isLocked && item.favorite;
  return (
    <>
      <IconButton
        icon={Star}
        label={t(isFavorite ? 'editionDetail.removeFavorite' : 'editionDetail.addFavorite')}
        variant="translucent"
        color={isFavorite ? 'favorite' : 'text'}
        isFilled={isFavorite}
        isLocked={isLocked}
        onPress={() => runIfUnlocked(() => saveFields({ favorite: !item.favorite }))}
      />
      <IconButton icon={Pencil} label={t('common.edit')} variant="translucent" onPress={onEdit} />
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        variant="translucent"
        onPress={() => runIfWritable(() => setIsDeleting(true))}
      />
      {isDeleting && <DeleteItemSheet item={item} onClose={() => setIsDeleting(false)} />}
    </>
  );
}
