import { AppState } from 'react-native';
import { act } from '@testing-library/react-native';

import { advanceTime } from './userActions';

export async function scanBarcode(camera, code, format) {
  act(() => camera.emitBarcode(code, format));
  await advanceTime();
}

/** Notifies the listeners of the preset's `AppState` mock that are still subscribed. */
export async function changeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}
