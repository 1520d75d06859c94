import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Barcode } from '@app/data/barcode';
import type { ScreenProps } from '@app/routes';
import { useServices } from '@app/services/ServicesContext';

import { CameraScreen } from '../components/CameraScreen';

/** Reads one barcode for the product form. */
export function BarcodeCaptureScreen({
  navigation,
}: ScreenProps<'BarcodeCapture'>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function handleBarcode(scannedBarcode: Barcode) {
    haptics.triggerSuccess();
    navigation.popTo('ProductForm', { scannedBarcode }, { merge: true });
  }

  return <CameraScreen title={t('scanner.title')} onBarcode={handleBarcode} />;
}
