import type { KeepAwake } from '@app/services/types';

export interface FakeKeepAwake extends KeepAwake {
  isActive(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isActive = false;

  return {
    isActive: () => isActive,
    activateKeepAwake() {
      isActive = true;
    },
    deactivateKeepAwake() {
      isActive = false;
    },
  };
}
