import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../responsive/layout';
import { createStyles } from '../theme/createStyles';
import { radii } from '../theme/metrics';
import type { TabRoutes } from './routes';

const TABS = {
  CollectionTab: { icon: LibraryBig, label: 'common.tabs.collection' },
  SearchTab: { icon: Search, label: 'common.tabs.search' },
  ScanTab: { icon: ScanBarcode, label: 'common.tabs.scan' },
  StatsTab: { icon: ChartPie, label: 'common.tabs.stats' },
  SettingsTab: { icon: Settings, label: 'common.tabs.settings' },
} as const;

/** A bar under the screen on an upright phone, and a rail beside it otherwise. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasRail, isTablet } = useLayout();
  const frame = hasRail
    ? [
        styles.rail,
        {
          paddingLeft: insets.left,
          paddingTop: insets.top + (isTablet ? 12 : 0),
          paddingBottom: insets.bottom,
        },
      ]
    : [styles.bar, { paddingBottom: insets.bottom }];
  const railItem = isTablet ? styles.tabletRailItem : styles.phoneRailItem;

  return (
    <View role="tablist" style={frame}>
      {state.routes.map((route, index) => {
        const tab = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.item, hasRail ? railItem : styles.barItem]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon glyph={tab.icon} size={21} color={isSelected ? 'accent' : 'textSecondary'} />
            </View>
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(tab.label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rail: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  item: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barItem: { flex: 1, paddingTop: 8, paddingBottom: 6 },
  tabletRailItem: { width: 88, height: 70 },
  phoneRailItem: { width: 80, flex: 1 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
  label: { fontSize: 11.5, lineHeight: 16 },
}));
