import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';

import type { Settings } from '@app/data/entities';
import { isLanguage } from '@app/data/languages';
import { LocaleProvider } from '@app/i18n/LocaleProvider';
import { useServices } from '@app/services/ServicesContext';
import { ThemeContext } from '@app/theme/ThemeContext';
import { darkTheme, lightTheme } from '@app/theme/themes';

import { subscribeToAppState } from './hooks/appState';

interface Props extends Partial<
  Pick<Settings, 'theme' | 'language' | 'currency'>
> {
  children: ReactNode;
}

/** Provides the theme and the locale. An absent setting follows the device. */
export function AppearanceProvider({
  theme = 'system',
  language = 'system',
  currency,
  children,
}: Props): ReactNode {
  const { deviceLocale } = useServices();
  const systemScheme = useColorScheme();
  // Android keeps the app running when the system language changes.
  const systemLanguage = useSyncExternalStore(
    subscribeToAppState,
    () => deviceLocale.getLanguageCodes().find(isLanguage) ?? 'en',
  );
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  // Applies the theme to native surfaces, such as the share sheet.
  useEffect(
    () => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    [theme],
  );

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <LocaleProvider
        language={language === 'system' ? systemLanguage : language}
        region={deviceLocale.getRegion()}
        currency={currency ?? deviceLocale.getCurrency()}
      >
        {children}
      </LocaleProvider>
    </ThemeContext>
  );
}
