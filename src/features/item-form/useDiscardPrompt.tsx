import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';

interface DiscardPrompt {
  /** Runs `leave` at once when the form is unchanged, and otherwise once the user confirms. */
  confirmDiscard: (leave: () => void) => void;
  /** Render it inside the form's sheet. */
  discardSheet: ReactElement | null;
}

export function useDiscardPrompt(isDirty: boolean): DiscardPrompt {
  const { t } = useTranslation();
  const [request, setRequest] = useState<{ leave: () => void } | null>(null);
  return {
    confirmDiscard: (leave) => (isDirty ? setRequest({ leave }) : leave()),
    discardSheet: request && (
      <ConfirmSheet
        title={t('itemForm.discard.title')}
        message={t('itemForm.discard.message')}
        confirmLabel={t('itemForm.discard.confirm')}
        confirmVariant="destructive"
        cancelLabel={t('itemForm.discard.cancel')}
        onConfirm={() => {
          setRequest(null);
          request.leave();
        }}
        onCancel={() => setRequest(null)}
      />
    ),
  };
}
