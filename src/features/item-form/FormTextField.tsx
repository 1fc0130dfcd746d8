import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { type StyleProp, type ViewStyle } from 'react-native';

import { FormField } from '../../components/FormField';
import { TextField, type TextFieldProps } from '../../components/TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'style'> {
  /** A text field of the enclosing FormProvider's form. */
  name: string;
  /** Returns the text shown while `value` breaks the schema's rule. */
  getError: (value: string) => string;
  style?: StyleProp<ViewStyle>;
}

export function FormTextField({
  name,
  getError,
  style,
  ...inputProps
}: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FormField
      label={inputProps.label}
      error={fieldState.invalid ? getError(value) : undefined}
      style={style}
    >
      <TextField
        {...inputProps}
        ref={ref}
        value={value}
        hasError={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </FormField>
  );
}
