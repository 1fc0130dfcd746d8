import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { FIELD_HEIGHT, radii } from '../theme/metrics';
import { useColors, useScheme } from '../theme/ThemeProvider';
import { fonts, MAX_FONT_SCALE } from '../theme/typography';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. Wrap the field in a FormField to show it. */
  label: string;
  hasError?: boolean;
  /** Centers the text between the `leading` and `trailing` buttons. */
  isStepper?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  hasError,
  isStepper,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isStepper && styles.stepper,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          isStepper && styles.centered,
          inputProps.multiline && styles.multiline,
          inputProps.multiline && Boolean(inputProps.value) && styles.filledMultiline,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 13,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.elevated,
    backgroundColor: colors.elevated,
  },
  stepper: { gap: 0, paddingHorizontal: 0 },
  centered: { textAlign: 'center' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 11,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
  },
  multiline: { maxHeight: 140, textAlignVertical: 'top' },
  filledMultiline: { minHeight: 84 },
}));
