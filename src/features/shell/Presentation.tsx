import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { createI18n, resolveLanguage } from '../../i18n/createI18n';
import type { Preferences } from '../../state/preferences';
import { ThemeProvider } from '../../theme/ThemeProvider';

interface PresentationProps extends Pick<Preferences, 'appearance' | 'language'> {
  deviceLocale: string;
  children: ReactNode;
}

/** Provides the color scheme and the language. */
export function Presentation({
  appearance,
  language,
  deviceLocale,
  children,
}: PresentationProps): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const resolvedLanguage = resolveLanguage(language, deviceLocale);
  const i18n = useMemo(() => createI18n(resolvedLanguage), [resolvedLanguage]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={scheme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
