import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

// Unlike the default export, a named database has an atomic `setMany` on iOS.
export const storage: KeyValueStorage = createAsyncStorage('pennyshelf');
