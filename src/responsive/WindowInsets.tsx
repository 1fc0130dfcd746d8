import { createContext, type ReactElement, type ReactNode } from 'react';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The whole window's insets. A modal needs them because it also covers the tab bar. */
export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});

export function WindowInsetsProvider({ children }: { children: ReactNode }): ReactElement {
  return <WindowInsetsContext value={useSafeAreaInsets()}>{children}</WindowInsetsContext>;
}
