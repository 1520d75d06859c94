import { AccessibilityInfo, Platform } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

/** The default covers every animation and deferred selector. */
export async function advanceTime(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = name => pressElement('button', name);
export const pressCheckbox = name => pressElement('checkbox', name);
export const pressOption = name => pressElement('radio', name);
export const pressSwitch = name => pressElement('switch', name);
export const pressTab = name =>
  pressElement(Platform.OS === 'ios' ? 'button' : 'tab', name);

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** The price field's label varies with the unit, but its placeholder does not. */
export function getPriceField() {
  return screen.getByPlaceholderText('0.00');
}

export function fillPrice(text) {
  fireEvent.changeText(getPriceField(), text);
}

export function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
}
