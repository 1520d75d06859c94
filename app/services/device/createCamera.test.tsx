import { Linking } from 'react-native';
import { render } from '@testing-library/react-native';
import {
  Camera as VisionCamera,
  type CameraDevice,
  type CameraProps,
  type CameraRuntimeError,
  type Code,
  useCameraDevice,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../types';
import { createCamera } from './createCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(
    jest.fn(() => null),
    {
      getCameraPermissionStatus: jest.fn(),
      requestCameraPermission: jest.fn(),
    },
  ),
  useCameraDevice: jest.fn(),
  useCodeScanner: (codeScanner: unknown) => codeScanner,
}));

interface NativeCode {
  type: string;
  value?: string | null;
}

const FRAME_INTERVAL_MS = 100;
const EAN_13_CODE = { type: 'ean-13', value: '3017620422003' };
const EAN_8_CODE = { type: 'ean-8', value: '96385074' };

function setDevice(device: Partial<CameraDevice> | undefined) {
  jest.mocked(useCameraDevice).mockReturnValue(device as CameraDevice);
}

function renderCameraView(overrides: Partial<CameraViewProps> = {}) {
  const { CameraView } = createCamera();
  const readGtins: string[] = [];
  const props: CameraViewProps = {
    isActive: true,
    isTorchOn: false,
    onBarcodeRead: ({ gtin }) => readGtins.push(gtin),
    onDeviceFound: jest.fn(),
    onDeviceMissing: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  const { rerender } = render(<CameraView {...props} />);
  const rerenderView = (changes: Partial<CameraViewProps> = {}) =>
    rerender(<CameraView {...props} {...changes} />);
  return { ...props, readGtins, rerenderView };
}

function getVisionCameraProps(): CameraProps {
  return jest.mocked(VisionCamera).mock.lastCall?.[0] as CameraProps;
}

function emitFrames(codes: NativeCode[], frameCount = 1) {
  for (let index = 0; index < frameCount; index += 1) {
    getVisionCameraProps().codeScanner?.onCodeScanned(codes as Code[], {
      width: 1920,
      height: 1080,
    });
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  setDevice({ hasTorch: true, neutralZoom: 2 });
});

describe('barcode reads', () => {
  it('scans for the four retail formats', () => {
    renderCameraView();

    expect(getVisionCameraProps().codeScanner?.codeTypes).toEqual([
      'ean-13',
      'ean-8',
      'upc-a',
      'upc-e',
    ]);
  });

  it.each([
    ['UPC-A on Android', 'upc-a', '036000291452', '0036000291452'],
    ['UPC-A on iOS', 'ean-13', '0036000291452', '0036000291452'],
    ['UPC-E on Android', 'upc-e', '11234555', '0112345000055'],
    ['UPC-E on iOS', 'upce', '11234555', '0112345000055'],
    ['EAN-8', 'ean-8', '01234558', '0000001234558'],
  ])('reads %s', (_description, type, value, gtin) => {
    const { readGtins } = renderCameraView();

    emitFrames([{ type, value }]);

    expect(readGtins).toEqual([gtin]);
  });

  it('counts a code held in view once', () => {
    const { readGtins } = renderCameraView();

    emitFrames([EAN_13_CODE], 100);

    expect(readGtins).toEqual(['3017620422003']);
  });

  it('counts a code once across a short loss of focus', () => {
    const { readGtins } = renderCameraView();

    emitFrames([EAN_13_CODE]);
    jest.advanceTimersByTime(1000);
    emitFrames([EAN_13_CODE]);

    expect(readGtins).toEqual(['3017620422003']);
  });

  it('counts a code once across a render', () => {
    const { readGtins, rerenderView } = renderCameraView();

    emitFrames([EAN_13_CODE]);
    rerenderView({ isTorchOn: true });
    emitFrames([EAN_13_CODE]);

    expect(readGtins).toEqual(['3017620422003']);
  });

  it('counts a code again after it has left the view', () => {
    const { readGtins } = renderCameraView();

    emitFrames([EAN_13_CODE], 5);
    jest.advanceTimersByTime(1500);
    emitFrames([EAN_13_CODE], 5);

    expect(readGtins).toEqual(['3017620422003', '3017620422003']);
  });

  it('counts each of two codes in view once', () => {
    const { readGtins } = renderCameraView();

    emitFrames([EAN_13_CODE, EAN_8_CODE], 30);

    expect(readGtins).toEqual(['3017620422003', '0000096385074']);
  });

  it.each([
    { type: 'ean-13', value: '3017620422004' },
    { type: 'ean-13', value: null },
    { type: 'unknown', value: '3017620422003' },
  ])('ignores the invalid read %j and keeps scanning', invalidCode => {
    const { readGtins } = renderCameraView();

    emitFrames([invalidCode]);
    emitFrames([EAN_8_CODE]);

    expect(readGtins).toEqual(['0000096385074']);
  });

  it('ignores a frame that arrives while inactive', () => {
    const { readGtins } = renderCameraView({ isActive: false });

    emitFrames([EAN_13_CODE]);

    expect(readGtins).toEqual([]);
  });
});

describe('device', () => {
  it('reports a missing device and mounts no camera', () => {
    setDevice(undefined);

    const { onDeviceMissing } = renderCameraView();

    expect(onDeviceMissing).toHaveBeenCalledTimes(1);
    expect(VisionCamera).not.toHaveBeenCalled();
  });

  it('reports a device that loads after the first render', () => {
    setDevice(undefined);
    const { onDeviceFound, rerenderView } = renderCameraView();

    setDevice({ hasTorch: false });
    rerenderView();

    expect(onDeviceFound).toHaveBeenCalledWith({ hasTorch: false });
  });

  it('does not report the device again when a handler changes', () => {
    const { rerenderView } = renderCameraView();
    const onDeviceFound = jest.fn();

    rerenderView({ onDeviceFound });

    expect(onDeviceFound).not.toHaveBeenCalled();
  });

  it('starts at the neutral zoom', () => {
    renderCameraView();

    expect(getVisionCameraProps().zoom).toBe(2);
  });

  it.each([
    { hasTorch: true, isActive: true, expected: 'on' },
    { hasTorch: false, isActive: true, expected: 'off' },
    { hasTorch: true, isActive: false, expected: 'off' },
  ])(
    'turns a requested torch $expected with hasTorch $hasTorch and isActive $isActive',
    ({ hasTorch, isActive, expected }) => {
      setDevice({ hasTorch });

      renderCameraView({ isActive, isTorchOn: true });

      expect(getVisionCameraProps().torch).toBe(expected);
    },
  );

  it('reports a camera error', () => {
    const { onError } = renderCameraView();
    const error = new Error('Camera is in use') as CameraRuntimeError;

    getVisionCameraProps().onError?.(error);

    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe('permission', () => {
  const getNativeStatus = jest.mocked(VisionCamera.getCameraPermissionStatus);
  const requestNativePermission = jest.mocked(
    VisionCamera.requestCameraPermission,
  );

  it.each([
    ['granted', 'granted'],
    ['not-determined', 'notRequested'],
    ['denied', 'notRequested'],
  ] as const)('maps %s to %s before a request', (nativeStatus, expected) => {
    getNativeStatus.mockReturnValue(nativeStatus);

    expect(createCamera().getPermissionStatus()).toBe(expected);
  });

  it.each([
    ['granted', 'granted'],
    ['not-determined', 'denied'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)(
    'maps %s to %s after a denied request',
    async (nativeStatus, expected) => {
      const camera = createCamera();
      requestNativePermission.mockResolvedValue('denied');
      await camera.requestPermission();

      getNativeStatus.mockReturnValue(nativeStatus);

      expect(camera.getPermissionStatus()).toBe(expected);
    },
  );

  it.each(['granted', 'denied'] as const)(
    'returns the request result %s',
    async result => {
      requestNativePermission.mockResolvedValue(result);

      expect(await createCamera().requestPermission()).toBe(result);
    },
  );

  it('opens the system settings', async () => {
    await createCamera().openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
