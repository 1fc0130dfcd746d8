import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import { type ColorScheme, type Palette, palettes } from './colors';

const SchemeContext = createContext<ColorScheme>('dark');

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Can be nested: the camera overlay is dark in both schemes. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}
