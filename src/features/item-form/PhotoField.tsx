import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AlertText } from '../../components/AlertText';
import { Button } from '../../components/Button';
import { Cover } from '../../components/Cover';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { FieldButton } from './FieldButton';
import { FormRow } from './FormRow';
import type { ItemInput } from './itemSchema';
import { usePhotoPicker } from './usePhotoPicker';

const THUMBNAIL_WIDTH = 24;

interface PhotoFieldProps {
  /** The field that shares the row. The two sources open under both. */
  neighbor: ReactNode;
  onTouch?: () => void;
}

/** The sources are buttons in the form: iOS cannot present a picker while a sheet is closing. */
export function PhotoField({ neighbor, onTouch }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<ItemInput, 'photoUri'>({ name: 'photoUri' });
  const [isExpanded, setIsExpanded] = useState(false);
  const { error, busySource, pickPhoto } = usePhotoPicker((uri) => {
    field.onChange(uri);
    setIsExpanded(false);
  });
  const hasPhoto = field.value !== null;
  return (
    <>
      <FormRow>
        {neighbor}
        <FormField label={t('itemForm.photo.label')}>
          <FieldButton
            label={t('itemForm.photo.label')}
            text={t(hasPhoto ? 'itemForm.photo.change' : 'itemForm.photo.add')}
            isEmpty={!hasPhoto}
            isExpanded={isExpanded}
            leading={
              hasPhoto ? (
                <Cover title="" uri={field.value} width={THUMBNAIL_WIDTH} />
              ) : (
                <Icon glyph={Camera} size={18} color="textSecondary" />
              )
            }
            accessory={
              hasPhoto && (
                <IconButton
                  icon={X}
                  label={t('itemForm.photo.remove')}
                  variant="plain"
                  color="textSecondary"
                  onPress={() => field.onChange(null)}
                />
              )
            }
            onPress={() => {
              onTouch?.();
              setIsExpanded(!isExpanded);
            }}
          />
        </FormField>
      </FormRow>
      {isExpanded && (
        <FormRow>
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              label={t(source === 'camera' ? 'itemForm.photo.take' : 'itemForm.photo.choose')}
              variant="secondary"
              size="compact"
              isBusy={busySource === source}
              onPress={() => void pickPhoto(source)}
            />
          ))}
        </FormRow>
      )}
      {isExpanded && error !== null && <AlertText>{t(`itemForm.photo.${error}`)}</AlertText>}
    </>
  );
}
