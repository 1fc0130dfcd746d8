import LogOut from 'lucide-react-native/icons/log-out';
import Merge from 'lucide-react-native/icons/merge';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatters } from '../../i18n/useFormatters';
import { DeleteAccountSheet } from '../auth/DeleteAccountSheet';
import { MergeSheet, useMergeCandidates } from '../auth/MergeSheet';
import { SignOutSheet } from '../auth/SignOutSheet';

/** Mounted only while signed in, so the end of the session also closes its sheets. */
export function AccountSection({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const candidates = useMergeCandidates();
  const [openSheet, setOpenSheet] = useState<'merge' | 'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title={t('settings.sections.account')}>
      <ListCard>
        {candidates && (
          <ListRow
            icon={Merge}
            label={t('account.merge.row')}
            value={formatNumber(candidates.itemCount)}
            onPress={() => setOpenSheet('merge')}
          />
        )}
        <ListRow
          icon={LogOut}
          label={t('account.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash2}
          label={t('account.deletion.action')}
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      {openSheet === 'merge' && candidates && (
        <MergeSheet candidates={candidates} onDecline={closeSheet} />
      )}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet email={email} onClose={closeSheet} />}
    </Section>
  );
}
