import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '@app/services/types';
import { createFakeBarcodeLookup } from '@test/fakes/createFakeBarcodeLookup';
import { createFakeCamera } from '@test/fakes/createFakeCamera';
import { createFakeDeviceLocale } from '@test/fakes/createFakeDeviceLocale';
import { createFakeHaptics } from '@test/fakes/createFakeHaptics';
import { createFakeKeepAwake } from '@test/fakes/createFakeKeepAwake';

import { browserFiles, browserSharing } from './browserFiles';
import { getEnumParameter, parameters } from './parameters';
import { withCameraImage } from './withCameraImage';

export const CAMERA_STATES = [
  'granted',
  'notRequested',
  'denied',
  'noDevice',
  'error',
] as const;
export const NETWORK_MODES = [
  'online',
  'notFound',
  'timeout',
  'error',
] as const;

const { language, region } = new Intl.Locale(
  parameters.get('locale') ?? navigator.language,
).maximize();

export const previewServices = {
  storage: createAsyncStorage('pennyshelf'),
  barcodeLookup: createFakeBarcodeLookup(),
  camera: withCameraImage(
    createFakeCamera({ state: getEnumParameter('camera', CAMERA_STATES) }),
  ),
  sharing: browserSharing,
  files: browserFiles,
  haptics: createFakeHaptics(),
  keepAwake: createFakeKeepAwake(),
  deviceLocale: createFakeDeviceLocale({
    languageCodes: [language],
    region,
    currency: parameters.get('currency') ?? 'USD',
  }),
} satisfies Services;

previewServices.barcodeLookup.setMode(
  getEnumParameter('network', NETWORK_MODES) ?? 'online',
);
