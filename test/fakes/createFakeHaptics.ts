import type { Haptics } from '@app/services/types';

export interface FakeHaptics extends Haptics {
  readonly events: ('lightImpact' | 'success')[];
}

export function createFakeHaptics(): FakeHaptics {
  const events: FakeHaptics['events'] = [];

  return {
    events,
    triggerLightImpact() {
      events.push('lightImpact');
    },
    triggerSuccess() {
      events.push('success');
    },
  };
}
