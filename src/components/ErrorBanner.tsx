import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';

/** A banner that a screen reader speaks when it appears. */
export function ErrorBanner(props: Omit<ComponentProps<typeof Banner>, 'tone'>): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.title);
  }, [props.title]);
  return <Banner tone="error" {...props} />;
}
