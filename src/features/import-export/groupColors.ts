import type { ColorName } from '../../theme/colors';
import type { RowGroup } from './planRows';

export const GROUP_COLORS: Record<RowGroup, ColorName> = {
  matched: 'accent',
  manual: 'bluray',
  owned: 'success',
  duplicate: 'uhd4k',
  skipped: 'textSecondary',
  rejected: 'error',
};
