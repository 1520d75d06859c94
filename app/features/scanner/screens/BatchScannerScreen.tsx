import type { ReactNode } from 'react';
import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@app/components/Button';
import { useDoubleTapGuard } from '@app/components/hooks/doubleTap';
import { useAnnouncement } from '@app/components/hooks/useAnnouncement';
import { useCloseScreen } from '@app/components/hooks/useAppNavigation';
import { ProductTile } from '@app/components/PictureTile';
import { Row } from '@app/components/rows/Row';
import { ConfirmationSheet } from '@app/components/sheets/ConfirmationSheet';
import { SheetRows } from '@app/components/sheets/Sheet';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { joinDetails } from '@app/i18n/joinDetails';
import { useAppSelector } from '@app/redux/hooks';
import { selectList } from '@app/redux/selectors/lists';
import type { ScreenProps } from '@app/routes';

import { CameraScreen } from '../components/CameraScreen';
import { useBatchAdditions } from '../hooks/useBatchAdditions';
import { useBatchScan } from '../hooks/useBatchScan';

export function BatchScannerScreen({
  navigation,
  route,
}: ScreenProps<'BatchScanner'>): ReactNode {
  const { listId } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const openSheet = useOpenSheet();
  const guardDoubleTap = useDoubleTapGuard();
  const listName = useAppSelector(
    state => listId && selectList(state, listId)?.name,
  );
  const additions = useBatchAdditions(listId);
  const { queuedCount, handleBarcode, nameQueuedBarcodes } =
    useBatchScan(additions);
  const { addedProducts, undoAddition } = additions;
  const lastProduct = addedProducts.at(-1);
  const countText = t('batch.addedCount', { count: addedProducts.length });
  useAnnouncement(joinDetails(lastProduct?.name, countText));

  usePreventRemove(queuedCount > 0, ({ data: { action } }) => {
    openSheet(
      <ConfirmationSheet
        isDestructive
        title={t('batch.discardTitle', { count: queuedCount })}
        message={t('batch.discardMessage')}
        confirmLabel={t('discard.confirm')}
        onConfirm={() => navigation.dispatch(action)}
      />,
    );
  });

  const footer = (
    <>
      <SheetRows>
        <Row
          title={countText}
          subtitle={lastProduct?.name ?? t('batch.hint')}
          picture={<ProductTile product={lastProduct ?? {}} />}
        />
      </SheetRows>
      {queuedCount > 0 && (
        <Button
          tone="warning"
          icon="pencil-outline"
          label={t('batch.nameQueued', { count: queuedCount })}
          onPress={() => guardDoubleTap(nameQueuedBarcodes)}
        />
      )}
      <ButtonRow>
        {undoAddition && (
          <Button
            tone="neutral"
            label={t('common.undo')}
            onPress={undoAddition}
          />
        )}
        <Button label={t('common.done')} onPress={closeScreen} />
      </ButtonRow>
    </>
  );

  return (
    <CameraScreen
      title={
        listName ? t('addItem.title', { list: listName }) : t('inventory.add')
      }
      footer={footer}
      onBarcode={handleBarcode}
    />
  );
}
