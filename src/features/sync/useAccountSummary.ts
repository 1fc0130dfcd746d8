import { type AccountSummary, getAccountSummaries } from '../../database/accounts';
import { useAccount } from '../../state/hooks';
import { useLocalQuery } from '../../state/useLocalQuery';

/** When signed out, returns the last account whose data was kept on this device, if any. */
export function useAccountSummary(): AccountSummary | undefined {
  const account = useAccount();
  const { data: summaries } = useLocalQuery(['accountSummaries'], getAccountSummaries);
  return summaries?.find((summary) => account === null || summary.userId === account.id);
}
