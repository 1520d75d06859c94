import { createContext, useContext } from 'react';

import type { ColorName } from '@app/theme/themes';

/** True inside a sheet or a bottom bar. */
export const SurfaceContext = createContext(false);

/** The fill that sets a control apart from what is behind it. */
export function useControlBackground(): ColorName {
  return useContext(SurfaceContext) ? 'controlBackground' : 'surface';
}
