import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Layers from 'lucide-react-native/icons/layers';

import type { BannerTone } from '../../components/Banner';
import type { IconGlyph } from '../../components/Icon';
import type { HapticPattern } from '../../services/device';
import type { OwnershipStatus } from './getOwnershipStatus';

interface StatusSignal {
  tone: Exclude<BannerTone, 'neutral'>;
  icon: IconGlyph;
  haptic: HapticPattern;
}

export const STATUS_SIGNALS: Record<OwnershipStatus, StatusSignal> = {
  same_edition: { tone: 'success', icon: CircleCheck, haptic: 'success' },
  same_format: { tone: 'success', icon: CopyCheck, haptic: 'heavy' },
  other_format: { tone: 'warning', icon: Layers, haptic: 'warning' },
  partially_owned: { tone: 'warning', icon: ChartPie, haptic: 'medium' },
  possible_match: { tone: 'warning', icon: CircleQuestionMark, haptic: 'rigid' },
  not_owned: { tone: 'accent', icon: CirclePlus, haptic: 'light' },
  catalog_unreachable: { tone: 'warning', icon: CloudOff, haptic: 'error' },
};
