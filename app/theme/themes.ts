const lightColors = {
  background: '#F3F4F1',
  surface: '#FFFFFF',
  controlBackground: '#ECEEEA',
  textPrimary: '#16201A',
  textSecondary: '#5B665E',
  separator: '#E3E6E1',
  outline: '#87928A',
  accent: '#157347',
  onAccent: '#FFFFFF',
  accentContainer: '#E0F2E7',
  danger: '#C22B22',
  dangerBadge: '#C22B22',
  onDangerBadge: '#FFFFFF',
  dangerContainer: '#FCE9E7',
  warning: '#8F5406',
  warningContainer: '#FDF0D9',
  inverseSurface: '#222B26',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#7BE3AC',
  backdrop: '#00000070',
  shadow: '#0000001A',
  switchThumb: '#FFFFFF',
};

const darkColors: typeof lightColors = {
  background: '#0B0F0D',
  surface: '#181E1B',
  controlBackground: '#262E2A',
  textPrimary: '#F1F5F2',
  textSecondary: '#A3AFA7',
  separator: '#2A332E',
  outline: '#6F7C74',
  accent: '#52D28F',
  onAccent: '#06210F',
  accentContainer: '#163424',
  danger: '#FF8178',
  dangerBadge: '#D0342B',
  onDangerBadge: '#FFFFFF',
  dangerContainer: '#3B1B19',
  warning: '#F2B85A',
  warningContainer: '#382A10',
  inverseSurface: '#E8EEE9',
  onInverseSurface: '#16201A',
  inverseAccent: '#157347',
  backdrop: '#000000A0',
  shadow: '#00000080',
  switchThumb: '#FFFFFF',
};

const lightTints = {
  green: '#E4F4E1',
  blue: '#CFE2F8',
  amber: '#FCEFD8',
  rose: '#FCE6E4',
  violet: '#EEE8FA',
  teal: '#DDF3F1',
};

const darkTints: typeof lightTints = {
  green: '#1E3322',
  blue: '#1C2C41',
  amber: '#392D17',
  rose: '#3B2422',
  violet: '#2D2642',
  teal: '#173432',
};

export type ColorName = keyof typeof lightColors;
export type TintName = keyof typeof lightTints;

export interface AppTheme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Backgrounds of picture tiles. */
  tints: Record<TintName, string>;
  storeColors: readonly string[];
}

export const lightTheme: AppTheme = {
  isDark: false,
  colors: lightColors,
  tints: lightTints,
  storeColors: [
    '#157347',
    '#2F6FD6',
    '#C26E0A',
    '#8A4FD0',
    '#C8386F',
    '#0B8290',
    '#7A7410',
    '#8B5A3C',
  ],
};

export const darkTheme: AppTheme = {
  isDark: true,
  colors: darkColors,
  tints: darkTints,
  storeColors: [
    '#52D28F',
    '#72A7FA',
    '#F2A949',
    '#BE97F5',
    '#F78AB2',
    '#4CCBD8',
    '#CFC955',
    '#D1A384',
  ],
};
