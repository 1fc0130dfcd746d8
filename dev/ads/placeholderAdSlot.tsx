import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, useColorScheme, View } from 'react-native';
import type { AdSlot, AdSlotProps } from '../../src/services/adSlot';

export const AD_STATES = ['loaded', 'failed'] as const;
export type AdState = (typeof AD_STATES)[number];

const TEXT_COLORS = { dark: '#a2a2ad', light: '#5c5c68' };

export function createPlaceholderAdSlot(useAdState: () => AdState): AdSlot {
  return function PlaceholderAdSlot({ onLoadError }: AdSlotProps): ReactElement | null {
    const hasFailed = useAdState() === 'failed';
    const color = TEXT_COLORS[useColorScheme() === 'light' ? 'light' : 'dark'];

    useEffect(() => {
      if (hasFailed) onLoadError();
    }, [hasFailed, onLoadError]);

    if (hasFailed) return null;
    return (
      <View style={styles.frame} testID="placeholder-ad">
        <Text style={[styles.size, { color }]}>320 × 50</Text>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  size: { fontFamily: 'GeistMono-Regular', fontSize: 12 },
});
