import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  Dimensions,
  TextInput,
} from 'react-native';
import pull from 'lodash-es/pull';

/** Makes the Escape key act as Android's Back button for sheets. */
function defineBackHandler(): void {
  const listeners: (() => void)[] = [];
  addEventListener(
    'keyup',
    event => event.key === 'Escape' && listeners.at(-1)?.(),
  );

  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: () => void) {
      listeners.push(listener);
      return { remove: () => pull(listeners, listener) };
    },
  });
}

/** The window is the phone frame, not the browser's window. */
function defineWindow(fontScale: number): void {
  const width = document.getElementById('phone')?.clientWidth ?? 0;
  const getDimensions = Dimensions.get;
  Dimensions.get = name => ({
    ...getDimensions(name),
    fontScale,
    width,
  });
  document.body.style.setProperty('--font-scale', String(fontScale));
}

function focusElement(element: HTMLElement): void {
  // A phone's screen reader focus does not take the keyboard from an input.
  if (document.activeElement instanceof HTMLInputElement) return;
  if (element.tabIndex < 0) element.setAttribute('tabindex', '-1');
  element.focus({ preventScroll: true });
}

/** Unlike a phone, a browser scrolls a clipped view to reveal a focused element. */
function resetClippedScroll({ target }: Event): void {
  if (
    target instanceof HTMLElement &&
    getComputedStyle(target).overflowY === 'hidden'
  )
    target.scrollTop = 0;
}

/** Defines the React Native APIs that the app uses and react-native-web omits. */
export function completeReactNativeWeb(fontScale: number): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement,
  });
  Object.assign(Appearance, { setColorScheme: () => undefined });
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: () => undefined,
    sendAccessibilityEvent: focusElement,
  });
  addEventListener('scroll', resetClippedScroll, { capture: true });
  // bottom-sheet identifies its inputs through this method when findNodeHandle is missing.
  Object.assign(HTMLElement.prototype, {
    getScrollableNode() {
      return this;
    },
  });
  defineBackHandler();
  defineWindow(fontScale);
}
