import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ style, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon glyph={Search} size={18} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clear')}
            variant="plain"
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
      style={[styles.field, style]}
    />
  );
}

const styles = StyleSheet.create({ field: { paddingRight: 0 } });
