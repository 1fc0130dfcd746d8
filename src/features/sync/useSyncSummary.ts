import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import type { IconGlyph } from '../../components/Icon';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../state/hooks';
import type { ColorName } from '../../theme/colors';
import { useSyncStatus } from './SyncProvider';
import { useAccountSummary } from './useAccountSummary';
import { useRelativeTime } from './useRelativeTime';

/** Below this count a sync ends too soon for its progress to be read. */
const MIN_PROGRESS_ITEM_COUNT = 100;

const APPEARANCES = {
  syncing: { icon: RefreshCw, color: 'accent', explanation: 'automatic' },
  offline: { icon: CloudOff, color: 'textSecondary', explanation: 'offline' },
  requestFailed: { icon: CloudAlert, color: 'error', explanation: 'requestFailed' },
  uploadFailed: { icon: CloudAlert, color: 'error', explanation: 'uploadFailed' },
  rejected: { icon: CloudAlert, color: 'error', explanation: 'rejected' },
  conflicts: { icon: GitCompareArrows, color: 'warning', explanation: 'conflicts' },
  pending: { icon: CloudUpload, color: 'textSecondary', explanation: 'automatic' },
  synced: { icon: CloudCheck, color: 'success', explanation: 'automatic' },
} as const;

export interface SyncSummary {
  icon: IconGlyph;
  color: ColorName;
  label: string;
  explanation: string;
}

/** Describes the one fact about the signed-in account's sync that matters most. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const { isSyncing, transferredItemCount, failure, rejections } = useSyncStatus();
  const {
    pendingItemCount = 0,
    conflictCount = 0,
    lastSyncedAt = null,
  } = useAccountSummary() ?? {};
  const time = useRelativeTime(lastSyncedAt);

  function formatCount(
    key: 'offlinePending' | 'rejected' | 'conflicts' | 'pending',
    count: number,
  ): string {
    return t(`sync.status.${key}`, { count, total: formatNumber(count) });
  }

  function describeState(): [state: keyof typeof APPEARANCES, label: string] {
    if (!isOnline) {
      const hasPending = pendingItemCount > 0;
      return [
        'offline',
        hasPending ? formatCount('offlinePending', pendingItemCount) : t('sync.status.offline'),
      ];
    }
    if (isSyncing) {
      const key = transferredItemCount < MIN_PROGRESS_ITEM_COUNT ? 'syncing' : 'syncingCount';
      return ['syncing', t(`sync.status.${key}`, { total: formatNumber(transferredItemCount) })];
    }
    if (failure === 'request') return ['requestFailed', t('sync.status.requestFailed')];
    if (failure === 'upload') return ['uploadFailed', t('sync.status.uploadFailed')];
    if (rejections.length > 0) return ['rejected', formatCount('rejected', rejections.length)];
    if (conflictCount > 0) return ['conflicts', formatCount('conflicts', conflictCount)];
    if (pendingItemCount > 0) return ['pending', formatCount('pending', pendingItemCount)];
    if (time === null) return ['pending', t('sync.status.neverSynced')];
    return ['synced', t('sync.status.synced', { time })];
  }

  const [state, label] = describeState();
  const { icon, color, explanation } = APPEARANCES[state];
  return { icon, color, label, explanation: t(`sync.explanation.${explanation}`) };
}
