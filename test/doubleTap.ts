import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './userActions';

/** Presses one button twice, faster than a sheet or a screen closes. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}
