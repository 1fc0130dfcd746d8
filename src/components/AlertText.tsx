import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

/** An error that a screen reader speaks when it appears. On a phone, the role alone is silent. */
export function AlertText(props: TextProps & { children: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);
  return <Text role="alert" variant="small" color="error" {...props} />;
}
