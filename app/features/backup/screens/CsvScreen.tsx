import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@app/components/hooks/useToday';
import { Section } from '@app/components/rows/Section';
import { Screen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import {
  createSampleCsv,
  exportInventoryCsv,
  exportPriceHistoryCsv,
} from '@app/data/csv/exportCsv';
import { useLocale } from '@app/i18n/LocaleProvider';
import { useAppSelector } from '@app/redux/hooks';
import { selectUserData } from '@app/redux/selectors/tables';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/ServicesContext';

import { FileTaskRow } from '../components/FileTaskRow';

export function CsvScreen({ navigation }: ScreenProps<'Csv'>): ReactNode {
  const { t } = useTranslation();
  const appLocale = useLocale();
  const { files, sharing } = useServices();
  const today = useToday();
  const userData = useAppSelector(selectUserData);
  const labels = {
    getCategoryLabel: appLocale.formatCategory,
    getLocationLabel: appLocale.formatLocation,
  };

  function shareCsv(name: string, content: string) {
    return sharing.shareFile({
      fileName: `pennyshelf-${name}.csv`,
      mimeType: 'text/csv',
      content,
    });
  }

  async function pickImportFile() {
    const text = await files.pickTextFile();
    if (text !== undefined) navigation.navigate('CsvImport', { text });
  }

  return (
    <Screen title={t('csv.title')}>
      <ScrollContent>
        <Section hasPictures title={t('csv.export')}>
          <FileTaskRow
            icon="tag-outline"
            title={t('csv.exportPrices')}
            task={() =>
              shareCsv(
                `prices-${today}`,
                exportPriceHistoryCsv(userData, appLocale),
              )
            }
          />
          <FileTaskRow
            icon="fridge-outline"
            title={t('csv.exportInventory')}
            task={() =>
              shareCsv(
                `items-${today}`,
                exportInventoryCsv(userData, appLocale, labels),
              )
            }
          />
        </Section>
        <Section
          hasPictures
          title={t('csv.import')}
          footnote={t('csv.footnote')}
        >
          <FileTaskRow
            icon="tray-arrow-down"
            title={t('csv.importPrices')}
            task={pickImportFile}
          />
          <FileTaskRow
            icon="file-table-outline"
            title={t('csv.shareSample')}
            task={() =>
              shareCsv(
                'sample',
                createSampleCsv(appLocale.currency, today, appLocale),
              )
            }
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
