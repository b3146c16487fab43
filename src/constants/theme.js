import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

const BRAND_COLORS = { brand: '#1565C0', onBrand: '#FFFFFF' };

const LIGHT_COLORS = {
  ...BRAND_COLORS,
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F2FD',
  onPrimaryContainer: '#0D47A1',
  secondary: '#2E7D32',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#E8F5E8',
  onSecondaryContainer: '#1B5E20',
  tertiary: '#BF360C',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#FFF3E0',
  onTertiaryContainer: '#BF360C',
  error: '#D32F2F',
  onError: '#FFFFFF',
  errorContainer: '#FFEBEE',
  onErrorContainer: '#B71C1C',
  background: '#FEFEFE',
  onBackground: '#1A1A1A',
  surface: '#FFFFFF',
  onSurface: '#1A1A1A',
  surfaceVariant: '#F8F9FA',
  onSurfaceVariant: '#5F6368',
  surfaceDisabled: 'rgba(26, 26, 26, 0.12)',
  onSurfaceDisabled: 'rgba(26, 26, 26, 0.38)',
  placeholder: '#6E7378',
  outline: '#80868B',
  outlineVariant: '#E8EAED',
  inverseSurface: '#2D2D2D',
  inverseOnSurface: '#F1F1F1',
  inversePrimary: '#90CAF9',
  shadow: '#000000',
  scrim: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  elevation: {
    level0: 'transparent',
    level1: '#FFFFFF',
    level2: '#FFFFFF',
    level3: '#FFFFFF',
    level4: '#FFFFFF',
    level5: '#FFFFFF',
  },
  backgroundGradient: ['#F1F6FC', '#FEFEFE', '#FFFFFF'],
};

const DARK_COLORS = {
  ...BRAND_COLORS,
  primary: '#90CAF9',
  onPrimary: '#06305F',
  primaryContainer: '#1565C0',
  onPrimaryContainer: '#E3F2FD',
  secondary: '#81C784',
  onSecondary: '#0C3310',
  secondaryContainer: '#2E7D32',
  onSecondaryContainer: '#E8F5E8',
  tertiary: '#FFB74D',
  onTertiary: '#4A2400',
  tertiaryContainer: '#BF360C',
  onTertiaryContainer: '#FFF3E0',
  error: '#EF9A9A',
  onError: '#5C0A0A',
  errorContainer: '#8E1616',
  onErrorContainer: '#FFEBEE',
  background: '#121212',
  onBackground: '#E8E8E8',
  surface: '#1A1A1A',
  onSurface: '#E8E8E8',
  surfaceVariant: '#2D2D2D',
  onSurfaceVariant: '#C4C4C4',
  surfaceDisabled: 'rgba(232, 232, 232, 0.12)',
  onSurfaceDisabled: 'rgba(232, 232, 232, 0.38)',
  placeholder: '#9AA0A6',
  outline: '#9AA0A6',
  outlineVariant: '#404040',
  inverseSurface: '#E8E8E8',
  inverseOnSurface: '#2D2D2D',
  inversePrimary: '#0D47A1',
  shadow: '#000000',
  scrim: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  elevation: {
    level0: 'transparent',
    level1: '#1F1F1F',
    level2: '#232323',
    level3: '#252525',
    level4: '#272727',
    level5: '#2C2C2C',
  },
  backgroundGradient: ['#131B24', '#121212', '#181818'],
};

/** `surfaceVariant` is the card color, and `outlineVariant` the divider color. */
export const THEMES_BY_SCHEME = {
  light: { ...MD3LightTheme, colors: LIGHT_COLORS },
  dark: { ...MD3DarkTheme, colors: DARK_COLORS },
};

/** The color roles of a filled surface and of its content. */
export const TONES = {
  info: { containerRole: 'primaryContainer', contentRole: 'onPrimaryContainer' },
  success: { containerRole: 'secondaryContainer', contentRole: 'onSecondaryContainer' },
  warning: { containerRole: 'tertiaryContainer', contentRole: 'onTertiaryContainer' },
  error: { containerRole: 'errorContainer', contentRole: 'onErrorContainer' },
  neutral: { containerRole: 'surfaceVariant', contentRole: 'onSurfaceVariant' },
};

/** Each day status has an icon of its own, so that none depends on color alone. */
export const STATUS_APPEARANCES = {
  final: { ...TONES.success, icon: 'check-circle' },
  draft: { ...TONES.warning, icon: 'pencil' },
  missing: { ...TONES.error, icon: 'alert-circle-outline' },
  nonWorking: { ...TONES.neutral, icon: 'minus' },
  upcoming: { ...TONES.neutral, icon: 'clock-outline' },
};
