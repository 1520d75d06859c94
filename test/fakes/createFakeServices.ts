import type { Services } from '@app/services/types';

import {
  createFakeBarcodeLookup,
  type FakeBarcodeLookup,
} from './createFakeBarcodeLookup';
import { createFakeCamera, type FakeCamera } from './createFakeCamera';
import { createFakeDeviceLocale } from './createFakeDeviceLocale';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeHaptics, type FakeHaptics } from './createFakeHaptics';
import { createFakeKeepAwake, type FakeKeepAwake } from './createFakeKeepAwake';
import { createFakeSharing, type FakeSharing } from './createFakeSharing';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';

export interface FakeServices extends Services {
  storage: FakeStorage;
  barcodeLookup: FakeBarcodeLookup;
  camera: FakeCamera;
  sharing: FakeSharing;
  files: FakeFiles;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
}

export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  return {
    storage: createFakeStorage(),
    barcodeLookup: createFakeBarcodeLookup(),
    camera: createFakeCamera(),
    sharing: createFakeSharing(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    deviceLocale: createFakeDeviceLocale(),
    ...overrides,
  };
}
