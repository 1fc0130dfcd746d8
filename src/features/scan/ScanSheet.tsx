import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { SheetContent, type SheetProps } from '../../components/SheetContent';
import { SheetPanel } from '../../components/SheetPanel';
import { GUTTER } from '../../theme/metrics';

/** A sheet that leaves the camera running behind it. Android's Back closes it. */
export function ScanSheet(props: SheetProps): ReactElement {
  const isFocused = useIsFocused();
  const closeSheet = useEffectEvent(props.onClose);

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <SheetPanel onDismiss={props.onClose} style={styles.panel}>
      <View role="region" aria-label={props.title} style={styles.content}>
        <SheetContent {...props} />
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: GUTTER },
  content: { flexShrink: 1 },
});
