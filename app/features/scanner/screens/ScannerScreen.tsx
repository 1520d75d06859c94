import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@app/components/Button';
import { Chip } from '@app/components/Chip';
import { LoadingIndicator } from '@app/components/LoadingIndicator';
import { PictureTile } from '@app/components/PictureTile';
import { ChoiceSheet } from '@app/components/sheets/ChoiceSheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { useAppSelector } from '@app/redux/hooks';
import { selectLists } from '@app/redux/selectors/lists';
import type { ScreenProps } from '@app/routes';
import { getListPicture } from '@app/theme/pictures';

import { CameraScreen } from '../components/CameraScreen';
import { useSingleScan } from '../hooks/useSingleScan';

export function ScannerScreen({
  navigation,
  route,
}: ScreenProps<'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const lists = useAppSelector(selectLists);
  const { pendingLookup, handleBarcode } = useSingleScan(route.params.listId);

  function chooseBatchDestination() {
    const destinations = [
      { id: undefined, name: t('tabs.inventory'), imageId: 'house' },
      ...lists,
    ];
    const options = destinations.map(({ id, name, imageId }) => ({
      value: { listId: id },
      label: name,
      picture: <PictureTile picture={getListPicture(imageId)} />,
    }));
    openSheet(
      <ChoiceSheet
        title={t('batch.destination')}
        options={options}
        onSelect={params => navigation.replace('BatchScanner', params)}
      />,
    );
  }

  return (
    <CameraScreen
      title={t('scanner.title')}
      extraChip={
        <Chip
          tone="neutral"
          icon="repeat"
          label={t('batch.title')}
          onPress={chooseBatchDestination}
        />
      }
      isBusy={pendingLookup !== undefined}
      footer={
        pendingLookup && (
          <>
            <LoadingIndicator message={t('scanner.lookingUp')} />
            <Button
              tone="neutral"
              label={t('common.skip')}
              onPress={pendingLookup.skipLookup}
            />
          </>
        )
      }
      onBarcode={handleBarcode}
    />
  );
}
