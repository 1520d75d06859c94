import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { type BarcodeFormat, parseBarcode } from '@app/data/barcode';
import type {
  Camera,
  CameraPermissionStatus,
  CameraViewProps,
} from '@app/services/types';

/** Permission is granted in the `noDevice` and `error` states. */
export type FakeCameraState = CameraPermissionStatus | 'noDevice' | 'error';

interface FakeCameraOptions {
  state?: FakeCameraState;
  /** The result of a permission request in the `notRequested` state. */
  permissionResponse?: 'granted' | 'denied';
  hasTorch?: boolean;
}

export interface FakeCamera extends Camera {
  readonly calls: ('requestPermission' | 'openSettings')[];
  setState(state: FakeCameraState): void;
  /** Like the device, ignores an invalid code and needs an active view. */
  emitBarcode(code: string, format?: BarcodeFormat): void;
  isActive(): boolean;
  isTorchOn(): boolean;
}

export function createFakeCamera({
  state: initialState = 'granted',
  permissionResponse = 'granted',
  hasTorch = true,
}: FakeCameraOptions = {}): FakeCamera {
  const calls: FakeCamera['calls'] = [];
  const mountedViews = new Set<CameraViewProps>();
  const stateListeners = new Set<() => void>();
  let state = initialState;

  function setState(nextState: FakeCameraState) {
    state = nextState;
    stateListeners.forEach(listener => listener());
  }

  function subscribeToState(listener: () => void) {
    stateListeners.add(listener);
    return () => stateListeners.delete(listener);
  }

  function getPermissionStatus() {
    return state === 'noDevice' || state === 'error' ? 'granted' : state;
  }

  function getActiveViews() {
    return state === 'granted'
      ? [...mountedViews].filter(view => view.isActive)
      : [];
  }

  function CameraView(props: CameraViewProps) {
    const currentState = useSyncExternalStore(subscribeToState, () => state);

    const reportState = useEffectEvent((reportedState: FakeCameraState) => {
      if (reportedState === 'granted') {
        props.onDeviceFound({ hasTorch });
      } else if (reportedState === 'noDevice') {
        props.onDeviceMissing();
      } else {
        props.onError(new Error(`Camera failed in state ${reportedState}`));
      }
    });

    useEffect(() => reportState(currentState), [currentState]);

    useEffect(() => {
      mountedViews.add(props);
      return () => {
        mountedViews.delete(props);
      };
    }, [props]);

    return null;
  }

  return {
    CameraView,
    calls,
    setState,
    getPermissionStatus,
    async requestPermission() {
      calls.push('requestPermission');
      if (state === 'notRequested') {
        setState(permissionResponse);
      }
      return getPermissionStatus();
    },
    async openSettings() {
      calls.push('openSettings');
    },
    emitBarcode(code, format) {
      const barcode = parseBarcode(code, format);
      if (barcode) {
        getActiveViews().forEach(view => view.onBarcodeRead(barcode));
      }
    },
    isActive: () => getActiveViews().length > 0,
    isTorchOn: () => hasTorch && getActiveViews().some(view => view.isTorchOn),
  };
}
