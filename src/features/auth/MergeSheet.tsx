import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import {
  declineMerge,
  getHiddenItemSummary,
  type HiddenItemSummary,
} from '../../database/hiddenItems';
import { useFormatters } from '../../i18n/useFormatters';
import { useAccount, useShowToast } from '../../state/hooks';
import { useAction } from '../../state/useAction';
import { useLocalQuery } from '../../state/useLocalQuery';
import { mergeHiddenItems } from '../sync/mergeHiddenItems';
import { SaveFailureText } from '../sync/SaveFailureText';

export interface MergeCandidates extends HiddenItemSummary {
  accountEmail: string;
}

/** Returns null unless the device has items that the signed-in account does not own. */
export function useMergeCandidates(): MergeCandidates | null {
  const account = useAccount();
  const { data: summary } = useLocalQuery(['hiddenItems', account?.id], getHiddenItemSummary);
  if (account === null || summary === undefined || summary.itemCount === 0) return null;
  return { ...summary, accountEmail: account.email };
}

/** Asks after each sign-in. The answer is stored, so an interrupted app asks again at launch. */
export function MergeOffer(): ReactElement | null {
  const candidates = useMergeCandidates();
  const refusal = useAction('declineMerge', ({ database }) => declineMerge(database));
  if (candidates === null || candidates.isMergeDeclined || refusal.hasFailed) return null;
  return <MergeSheet candidates={candidates} onDecline={refusal.run} />;
}

interface MergeSheetProps {
  candidates: MergeCandidates;
  onDecline: () => void;
}

/** A merge leaves no candidates, which is the caller's cue to unmount the sheet. */
export function MergeSheet({ candidates, onDecline }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const showToast = useShowToast();
  const merge = useAction('mergeHiddenItems', async ({ database }) => {
    await mergeHiddenItems(database);
    showToast({ message: t('account.merge.done') });
  });
  const { itemCount, ownerEmails, accountEmail } = candidates;
  return (
    <ConfirmSheet
      title={t('account.merge.title')}
      message={t('account.merge.message', {
        count: itemCount,
        total: formatNumber(itemCount),
        email: accountEmail,
      })}
      confirmLabel={t('account.merge.confirm')}
      cancelLabel={t('account.merge.decline')}
      isBusy={merge.isRunning}
      onConfirm={merge.run}
      onCancel={onDecline}
    >
      {ownerEmails.length > 0 && (
        <Banner
          tone="warning"
          icon={Users}
          title={t('account.merge.otherAccountTitle')}
          message={t('account.merge.otherAccountMessage', { emails: ownerEmails.join(', ') })}
        />
      )}
      <Text variant="small" color="textSecondary">
        {t('account.merge.declineNote')}
      </Text>
      {merge.hasFailed && <SaveFailureText />}
    </ConfirmSheet>
  );
}
