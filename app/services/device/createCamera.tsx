import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  type CameraDevice,
  type Code,
  type DeviceFilter,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

import {
  type Barcode,
  type BarcodeFormat,
  parseBarcode,
} from '@app/data/barcode';

import type { Camera, CameraViewProps } from '../types';

const BARCODE_FORMATS: BarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

// The scanner does not report empty frames, so a barcode has left the view
// once no frame has contained it for this long.
const OUT_OF_VIEW_TIMEOUT_MS = 1500;

// The wide lens of a Pro iPhone does not focus under about 20 cm. A multi-lens
// device switches to the ultra-wide lens at that distance.
const MULTI_LENS_FILTER: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'],
};

function parseScannedCode(code: Code): Barcode | undefined {
  // iOS reports UPC-E as `upce`, which the library's type omits.
  const codeType = code.type.replace('upce', 'upc-e');
  const format = BARCODE_FORMATS.find(candidate => candidate === codeType);
  return format && code.value ? parseBarcode(code.value, format) : undefined;
}

function CameraView({
  isActive,
  isTorchOn,
  onBarcodeRead,
  onDeviceFound,
  onDeviceMissing,
  onError,
}: CameraViewProps) {
  const device = useCameraDevice('back', MULTI_LENS_FILTER);
  const lastSeenMsByGtin = useRef(new Map<string, number>());

  function handleBarcodeInView(barcode: Barcode) {
    const nowMs = Date.now();
    const lastSeenMs = lastSeenMsByGtin.current.get(barcode.gtin) ?? -Infinity;
    lastSeenMsByGtin.current.set(barcode.gtin, nowMs);
    if (nowMs - lastSeenMs >= OUT_OF_VIEW_TIMEOUT_MS) {
      onBarcodeRead(barcode);
    }
  }

  const codeScanner = useCodeScanner({
    codeTypes: BARCODE_FORMATS,
    onCodeScanned(codes) {
      // The session stops asynchronously, so frames can arrive while inactive.
      if (isActive) {
        codes
          .map(parseScannedCode)
          .filter(barcode => barcode !== undefined)
          .forEach(handleBarcodeInView);
      }
    },
  });

  const reportDevice = useEffectEvent((backDevice?: CameraDevice) => {
    if (backDevice) {
      onDeviceFound({ hasTorch: backDevice.hasTorch });
    } else {
      onDeviceMissing();
    }
  });

  useEffect(() => reportDevice(device), [device]);

  if (!device) {
    return null;
  }
  return (
    <VisionCamera
      // The default surface view supports neither clipping nor transparency.
      androidPreviewViewType="texture-view"
      codeScanner={codeScanner}
      device={device}
      isActive={isActive}
      onError={onError}
      style={StyleSheet.absoluteFill}
      torch={isActive && isTorchOn && device.hasTorch ? 'on' : 'off'}
      zoom={device.neutralZoom}
    />
  );
}

export function createCamera(): Camera {
  // Android reports `denied` before the first request and `not-determined`
  // after the first denial, so only its `granted` status is usable.
  let hasRequestedPermission = false;

  return {
    CameraView,
    getPermissionStatus() {
      if (VisionCamera.getCameraPermissionStatus() === 'granted') {
        return 'granted';
      }
      return hasRequestedPermission ? 'denied' : 'notRequested';
    },
    async requestPermission() {
      const result = await VisionCamera.requestCameraPermission();
      hasRequestedPermission = true;
      return result;
    },
    openSettings: () => Linking.openSettings(),
  };
}
