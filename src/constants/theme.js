export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
};

export const RADII = {control: 12, card: 16, round: 999};

export const SIZES = {
  touchTarget: 44,
  control: 52,
  kioskTarget: 64,
  keypadKey: 72,
  sidebar: 232,
  form: 640,
  content: 1100,
  shortBreakpoint: 500,
  wideBreakpoint: 768,
};

// Android cannot select a weight within a bundled family, so each weight is a
// family of its own and no style sets fontWeight.
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
};

export const TYPOGRAPHY = {
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 20},
  label: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 20},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 23},
  bodyStrong: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 23},
  button: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24},
  heading: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 26},
  title: {fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 30},
  largeTitle: {fontFamily: FONTS.semiBold, fontSize: 26, lineHeight: 38},
  display: {fontFamily: FONTS.semiBold, fontSize: 34, lineHeight: 48},
  kioskBody: {fontFamily: FONTS.regular, fontSize: 18, lineHeight: 27},
  kioskLabel: {fontFamily: FONTS.medium, fontSize: 18, lineHeight: 27},
};

// Colors that are the same in both modes.
const FIXED_COLORS = {
  primary: '#006EC2',
  onPrimary: '#FFFFFF',
  dangerFill: '#B3261E',
  overtime: '#FCA54E',
  scrim: 'rgba(4, 11, 17, 0.6)',
  lightOverlay: 'rgba(255, 255, 255, 0.18)',
  darkOverlay: 'rgba(0, 0, 0, 0.18)',
  panel: '#0D1B2A',
  panelMuted: '#16293D',
  panelText: '#FFFFFF',
  panelSecondaryText: '#D3DBE4',
  panelAccent: '#9CCDF7',
  panelWarning: '#FFC978',
  inFill: '#0A7340',
  outFill: '#2F3B57',
  breakStartFill: '#8A5300',
  breakEndFill: '#00696E',
  transferFill: '#0062AD',
  qrBackground: '#FFFFFF',
};

// Each tone (success, warning, danger, info, neutral) has a text color and a tint.
export const LIGHT_THEME = {
  isDark: false,
  colors: {
    ...FIXED_COLORS,
    background: '#F5F6FA',
    surface: '#FFFFFF',
    mutedSurface: '#F1F2F3',
    text: '#2E2929',
    secondaryText: '#5E5E5E',
    disabledText: '#8B8D97',
    border: '#E3E3ED',
    controlBorder: '#8B8D97',
    primaryText: '#006EC2',
    success: '#0A7340',
    successTint: '#E2F6EA',
    warning: '#8A5300',
    warningTint: '#FFF1DC',
    danger: '#B3261E',
    dangerTint: '#FDE9E7',
    info: '#0062AD',
    infoTint: '#E3F0FB',
    neutral: '#5E5E5E',
    neutralTint: '#E9EAEF',
  },
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    ...FIXED_COLORS,
    background: '#040B11',
    surface: '#0D1B2A',
    mutedSurface: '#16293D',
    text: '#EBEBF0',
    secondaryText: '#A4A4AD',
    disabledText: '#6F7683',
    border: '#35383F',
    controlBorder: '#6F7683',
    primaryText: '#6CB8F5',
    success: '#6FDCA0',
    successTint: '#0F3322',
    warning: '#FFC978',
    warningTint: '#3A2A0C',
    danger: '#FFA39B',
    dangerTint: '#43181A',
    info: '#8CC8F8',
    infoTint: '#10304D',
    neutral: '#B9BAC3',
    neutralTint: '#1D3047',
  },
};
