import { act, render } from '@testing-library/react-native';

import { createFakeCamera, type FakeCamera } from './createFakeCamera';

function renderCameraView({ CameraView }: FakeCamera, isActive = true) {
  const handlers = {
    onBarcodeRead: jest.fn(),
    onDeviceFound: jest.fn(),
    onDeviceMissing: jest.fn(),
    onError: jest.fn(),
  };
  render(<CameraView isActive={isActive} isTorchOn={false} {...handlers} />);
  return handlers;
}

describe('createFakeCamera', () => {
  it('delivers an emitted barcode to an active view', () => {
    const camera = createFakeCamera();
    const { onBarcodeRead } = renderCameraView(camera);

    camera.emitBarcode('036000291452');

    expect(onBarcodeRead.mock.calls).toEqual([
      [{ code: '036000291452', gtin: '0036000291452' }],
    ]);
  });

  it('delivers nothing to an inactive view', () => {
    const camera = createFakeCamera();
    const { onBarcodeRead } = renderCameraView(camera, false);

    camera.emitBarcode('036000291452');

    expect(onBarcodeRead).not.toHaveBeenCalled();
  });

  it.each([
    ['noDevice', 'onDeviceMissing'],
    ['error', 'onError'],
  ] as const)(
    'reports a change to the %s state through %s',
    (state, handlerName) => {
      const camera = createFakeCamera();
      const handlers = renderCameraView(camera);

      act(() => camera.setState(state));

      expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
    },
  );

  it('answers the first permission request with permissionResponse', async () => {
    const camera = createFakeCamera({
      state: 'notRequested',
      permissionResponse: 'denied',
    });

    expect(await camera.requestPermission()).toBe('denied');
  });
});
