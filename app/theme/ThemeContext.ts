import { createContext, useContext } from 'react';

import { type AppTheme, lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}
