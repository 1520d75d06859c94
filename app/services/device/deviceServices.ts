import { lookupContact } from '../../../app.json';
import { version } from '../../../package.json';
import type { Services } from '../types';
import { createBarcodeLookup } from './createBarcodeLookup';
import { createCamera } from './createCamera';
import { deviceLocale } from './deviceLocale';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { sharing } from './sharing';
import { storage } from './storage';

export const deviceServices: Services = {
  storage,
  barcodeLookup: createBarcodeLookup({
    baseUrl: 'https://world.openfoodfacts.org',
    appVersion: version,
    contact: lookupContact,
    deviceLocale,
  }),
  camera: createCamera(),
  sharing,
  files,
  haptics,
  keepAwake,
  deviceLocale,
};
