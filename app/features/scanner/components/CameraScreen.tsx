import { type ReactNode, useContext, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@app/components/Chip';
import { useIsInBackground } from '@app/components/hooks/appState';
import { useCloseScreen } from '@app/components/hooks/useAppNavigation';
import { IconButton } from '@app/components/IconButton';
import { HeaderBar } from '@app/components/screens/HeaderBar';
import { ScreenFrame } from '@app/components/screens/ScreenFrame';
import {
  HasOpenSheetContext,
  useOpenSheet,
} from '@app/components/sheets/sheetContexts';
import type { Barcode } from '@app/data/barcode';
import { useServices } from '@app/services/ServicesContext';
import { ThemeContext, useAppTheme } from '@app/theme/ThemeContext';
import { darkTheme } from '@app/theme/themes';

import { useCameraPermission } from '../hooks/useCameraPermission';
import { BarcodeEntry, BarcodeEntrySheet } from './BarcodeEntry';
import { CameraProblem, type CameraProblemName } from './CameraProblem';
import { Viewfinder } from './Viewfinder';

interface Props {
  title: string;
  /** A chip beside "Type the code". */
  extraChip?: ReactNode;
  /** Hides the chips and the manual entry. */
  isBusy?: boolean;
  footer?: ReactNode;
  onBarcode(barcode: Barcode): void;
}

/** Reads barcodes with the camera or, in every state, from typed digits. */
export function CameraScreen({
  title,
  extraChip,
  isBusy,
  footer,
  onBarcode,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = useServices().camera;
  const appTheme = useAppTheme();
  const closeScreen = useCloseScreen();
  const openSheet = useOpenSheet();
  const hasOpenSheet = useContext(HasOpenSheetContext);
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const permission = useCameraPermission();
  const [device, setDevice] = useState<{
    hasTorch?: boolean;
    problem?: CameraProblemName;
  }>({});
  const [isTorchOn, setIsTorchOn] = useState(false);
  const problem = permission === 'granted' ? device.problem : permission;

  const header = (
    <HeaderBar
      title={title}
      leading={
        <IconButton
          icon="close"
          label={t('scanner.close')}
          onPress={closeScreen}
        />
      }
      trailing={
        device.hasTorch &&
        !problem && (
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
    />
  );
  const chips = (
    <>
      <Chip
        tone="neutral"
        icon="keyboard-outline"
        label={t('scanner.typeCode')}
        onPress={() => openSheet(<BarcodeEntrySheet onBarcode={onBarcode} />)}
      />
      {extraChip}
    </>
  );
  const footerWithEntry = (
    <>
      {footer}
      <BarcodeEntry onBarcode={onBarcode} />
    </>
  );

  return (
    <ThemeContext value={problem ? appTheme : darkTheme}>
      {isFocused && !problem && <StatusBar barStyle="light-content" />}
      <ScreenFrame
        header={header}
        footer={problem && !isBusy ? footerWithEntry : footer}
      >
        {permission === 'granted' && problem !== 'error' && (
          <View style={StyleSheet.absoluteFill}>
            <CameraView
              isActive={isFocused && !isInBackground}
              isTorchOn={isTorchOn}
              onBarcodeRead={barcode => !hasOpenSheet && onBarcode(barcode)}
              onDeviceFound={setDevice}
              onDeviceMissing={() => setDevice({ problem: 'noDevice' })}
              onError={() => setDevice({ problem: 'error' })}
            />
          </View>
        )}
        {problem ? (
          <CameraProblem problem={problem} onRetry={() => setDevice({})} />
        ) : (
          <Viewfinder>{!isBusy && chips}</Viewfinder>
        )}
      </ScreenFrame>
    </ThemeContext>
  );
}
