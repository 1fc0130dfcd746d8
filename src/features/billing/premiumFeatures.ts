import ChartPie from 'lucide-react-native/icons/chart-pie';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { IconGlyph } from '../../components/Icon';
import type { PremiumFeature } from '../../services/adSlot';

export const PREMIUM_FEATURES: { name: PremiumFeature; icon: IconGlyph }[] = [
  { name: 'noAds', icon: EyeOff },
  { name: 'offline', icon: WifiOff },
  { name: 'stats', icon: ChartPie },
  { name: 'prices', icon: Tag },
  { name: 'filters', icon: SlidersHorizontal },
  { name: 'favorites', icon: Star },
  { name: 'web', icon: Globe },
];
