import { type ReactNode, useState } from 'react';
import partition from 'lodash-es/partition';
import { useTranslation } from 'react-i18next';

import { NoSearchResults } from '@app/components/EmptyState';
import { SearchField } from '@app/components/forms/SearchField';
import { useCloseScreen } from '@app/components/hooks/useAppNavigation';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { GroupedList } from '@app/components/rows/GroupedList';
import { RadioRow } from '@app/components/rows/RadioRow';
import { Screen } from '@app/components/screens/Screen';
import { ConfirmationSheet } from '@app/components/sheets/ConfirmationSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { getSearchKey } from '@app/data/text';
import { getCurrencies } from '@app/i18n/getCurrencies';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectHasPrices } from '@app/redux/selectors/prices';
import { operations } from '@app/redux/userDataSlice';
import { useServices } from '@app/services/ServicesContext';

export function CurrencyScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale, currency: currentCode } = useLocale();
  const { deviceLocale } = useServices();
  const closeScreen = useCloseScreen();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const hasPrices = useAppSelector(selectHasPrices);
  const [query, setQuery] = useState('');

  const currencies = getCurrencies(locale).filter(({ code, name }) =>
    getSearchKey(`${code} ${name}`).includes(getSearchKey(query)),
  );
  const suggestedCodes = [currentCode, deviceLocale.getCurrency()];
  const [suggested, others] = partition(currencies, ({ code }) =>
    suggestedCodes.includes(code),
  );

  function changeCurrency(currency: string) {
    runOperation(operations.updateSettings({ currency }));
    closeScreen();
  }

  function handleSelect(currency: string) {
    if (!hasPrices || currency === currentCode) return changeCurrency(currency);
    openSheet(
      <ConfirmationSheet
        title={t('currency.changeTitle', { currency })}
        message={t('currency.changeMessage')}
        confirmLabel={t('currency.change')}
        onConfirm={() => changeCurrency(currency)}
      />,
    );
  }

  return (
    <Screen
      title={t('currency.title')}
      toolbar={
        <SearchField
          label={t('currency.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <GroupedList
        filterKey={query}
        groups={[
          { key: 'suggested', items: suggested },
          { key: 'others', items: others },
        ]}
        getItemKey={({ code }) => code}
        renderItem={({ code, name }) => (
          <RadioRow
            title={name}
            subtitle={code}
            isSelected={code === currentCode}
            onPress={() => handleSelect(code)}
          />
        )}
        footer={currencies.length === 0 && <NoSearchResults query={query} />}
      />
    </Screen>
  );
}
