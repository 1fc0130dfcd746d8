import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { FIELD_HEIGHT, radii } from '../../theme/metrics';

interface FieldButtonProps {
  label: string;
  text: string;
  isEmpty: boolean;
  isExpanded: boolean;
  leading?: ReactNode;
  /** A separate control at the end of the field. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker under its row. */
export function FieldButton({
  label,
  text,
  isEmpty,
  isExpanded,
  leading,
  accessory,
  onPress,
}: FieldButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isExpanded && styles.expanded]}>
      <Touchable
        aria-label={`${label}, ${text}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.button}
      >
        {leading}
        <Text color={isEmpty ? 'textSecondary' : 'text'} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </Touchable>
      {accessory}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.elevated,
    backgroundColor: colors.elevated,
  },
  expanded: { borderColor: colors.accent },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
  },
  text: { flexShrink: 1 },
}));
