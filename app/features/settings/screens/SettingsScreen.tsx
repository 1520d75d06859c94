import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@app/components/ChipGroup';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import type { IconName } from '@app/components/Icon';
import { NavigationRow } from '@app/components/rows/NavigationRow';
import { Section } from '@app/components/rows/Section';
import { SwitchRow } from '@app/components/rows/SwitchRow';
import { Screen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { ChoiceSheet } from '@app/components/sheets/ChoiceSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import type { Settings } from '@app/data/entities';
import { LANGUAGES } from '@app/data/languages';
import { BackUpRow } from '@app/features/backup/components/BackUpRow';
import { LANGUAGE_NAMES } from '@app/i18n/translations';
import { useAppSelector } from '@app/redux/hooks';
import { selectCurrency, selectSettings } from '@app/redux/selectors/tables';
import { operations } from '@app/redux/userDataSlice';
import type { ScreenProps } from '@app/routes';

const THEMES = ['system', 'light', 'dark'] as const;

interface SettingSwitchProps {
  name: 'autoTransfer' | 'askPriceOnCheck' | 'keepScreenAwake' | 'onlineLookup';
  icon: IconName;
}

function SettingSwitch({ name, icon }: SettingSwitchProps) {
  const { t } = useTranslation();
  const runOperation = useRunOperation();
  const isOn = useAppSelector(state => selectSettings(state)[name]);

  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.${name}`)}
      subtitle={t(`settings.${name}Description`)}
      isOn={isOn}
      onChange={value =>
        runOperation(operations.updateSettings({ [name]: value }))
      }
    />
  );
}

interface SettingChoiceProps<Name extends 'language' | 'theme'> {
  name: Name;
  icon: IconName;
  options: Option<Settings[Name]>[];
}

function SettingChoice<Name extends 'language' | 'theme'>({
  name,
  icon,
  options,
}: SettingChoiceProps<Name>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const runOperation = useRunOperation();
  const value = useAppSelector(state => selectSettings(state)[name]);
  const title = t(name === 'language' ? 'settings.language' : 'settings.theme');
  const saveValue = (newValue: Settings[Name]) =>
    runOperation(operations.updateSettings({ [name]: newValue }));

  return (
    <NavigationRow
      icon={icon}
      title={title}
      value={options.find(option => option.value === value)?.label}
      onPress={() =>
        openSheet(
          <ChoiceSheet
            title={title}
            options={options}
            value={value}
            onSelect={saveValue}
          />,
        )
      }
    />
  );
}

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const currency = useAppSelector(selectCurrency);
  const languageOptions = LANGUAGES.map(value => ({
    value,
    label: LANGUAGE_NAMES[value],
  }));

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Section hasPictures title={t('settings.shopping')}>
          <SettingSwitch name="autoTransfer" icon="fridge-outline" />
          <SettingSwitch name="askPriceOnCheck" icon="tag-outline" />
          <SettingSwitch name="keepScreenAwake" icon="cellphone" />
          <NavigationRow
            icon="cash"
            title={t('currency.title')}
            value={currency}
            onPress={() => navigation.navigate('Currency')}
          />
        </Section>
        <Section hasPictures title={t('settings.appearance')}>
          <SettingChoice
            name="language"
            icon="translate"
            options={[
              { value: 'system', label: t('settings.system') },
              ...languageOptions,
            ]}
          />
          <SettingChoice
            name="theme"
            icon="theme-light-dark"
            options={THEMES.map(value => ({
              value,
              label: t(`settings.${value}`),
            }))}
          />
        </Section>
        <Section hasPictures title={t('settings.privacy')}>
          <SettingSwitch name="onlineLookup" icon="cloud-search-outline" />
        </Section>
        <Section hasPictures title={t('settings.data')}>
          <BackUpRow />
          <NavigationRow
            icon="backup-restore"
            title={t('restore.title')}
            onPress={() => navigation.navigate('Restore')}
          />
          <NavigationRow
            icon="table"
            title={t('csv.title')}
            onPress={() => navigation.navigate('Csv')}
          />
        </Section>
        <Section>
          <NavigationRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
