import type { RefObject } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

type ViewRef = RefObject<HostInstance | null>;

let lastPressedViewRef: ViewRef = { current: null };

export function setLastPressedView(viewRef: ViewRef): void {
  lastPressedViewRef = viewRef;
}

/** The control that a sheet returns the screen reader's focus to. */
export function getLastPressedView(): ViewRef {
  return lastPressedViewRef;
}

export function moveAccessibilityFocus({ current: view }: ViewRef): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
