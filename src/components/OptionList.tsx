import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionListProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among rows, with a check mark on the selected one. */
export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.row}
            >
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'accent' : 'text'}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.detail !== undefined && (
                <Text variant="small" color="textSecondary">
                  {option.detail}
                </Text>
              )}
              <Icon glyph={Check} size={18} color={isSelected ? 'accent' : 'transparent'} />
            </Touchable>
          );
        })}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flex: 1 },
});
