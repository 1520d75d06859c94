import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@app/data/languages';

import { createFormatters, type Formatters } from './createFormatters';
import { createI18n } from './createI18n';

interface LocaleSettings {
  language: Language;
  region: string;
  currency: string;
}

export interface AppLocale extends LocaleSettings, Formatters {
  /** BCP 47 tag of the app's language in the device's region. */
  locale: string;
}

const LocaleContext = createContext<AppLocale | undefined>(undefined);

export function LocaleProvider({
  language,
  region,
  currency,
  children,
}: LocaleSettings & { children: ReactNode }): ReactNode {
  const locale = `${language}-${region}`;
  const i18n = useMemo(() => createI18n(language, locale), [language, locale]);
  const appLocale = useMemo(
    () => ({
      language,
      region,
      currency,
      locale,
      ...createFormatters(i18n.t, locale, currency),
    }),
    [language, region, currency, locale, i18n],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={appLocale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): AppLocale {
  const appLocale = useContext(LocaleContext);
  if (!appLocale) throw new Error('useLocale requires a LocaleProvider');
  return appLocale;
}
