import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLayout } from '../../responsive/layout';
import { useRuntime } from '../../state/RuntimeProvider';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, radii } from '../../theme/metrics';

const TOAST_DURATION_MS = 5000;
/** Clears the ad banner, and the tab bar unless that is a rail. */
const BOTTOM_OFFSET = { tabBar: 132, rail: 72 };

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = useLayout().hasRail ? BOTTOM_OFFSET.rail : BOTTOM_OFFSET.tabBar;
  const { toastStore } = useRuntime();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (toast === null) return null;
  const { message, tone = 'success', action } = toast;
  return (
    <View style={[styles.position, { bottom: insets.bottom + bottomOffset }]}>
      <View role="status" style={[styles.toast, !action && styles.inert]}>
        <Icon glyph={tone === 'error' ? CircleAlert : CircleCheck} color={tone} />
        <Text variant="control" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="compact"
            onPress={() => {
              toastStore.setState({ toast: null });
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  position: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  inert: { paddingRight: 14, pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 10 },
}));
