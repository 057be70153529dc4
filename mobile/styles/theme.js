export const colors = {
  page: '#F8FAFF',
  card: '#FFFFFF',
  inset: '#F1F4F9',
  border: '#E4E8EE',
  inputBorder: '#8092AF',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#5E718D',
  link: '#1A56DB',
  navy: '#1E3A6E',
  navyDeep: '#152C4F',
  navyTint: '#EBF5FF',
  gold: '#D49B3F',
  goldText: '#936721',
  goldTint: '#FCF3E1',
  teal: '#0F766E',
  tealTint: '#D1FAE5',
  red: '#CC2121',
  redTint: '#FEE2E2',
  violet: '#7C3AED',
  violetTint: '#EDE9FE',
  onNavy: '#FFFFFF',
  onNavyMuted: '#D2D8E2',
  goldOnNavy: '#E1B978',
  heroOverlay: 'rgba(255, 255, 255, 0.08)',
  mapArea: 'rgba(30, 58, 110, 0.14)',
  backdrop: 'rgba(15, 23, 42, 0.5)',
};

export const navyGradient = [colors.navy, colors.navyDeep];

/** Foreground and background pairs for pills, icon tiles and notices. */
export const tones = {
  navy: { color: colors.navy, backgroundColor: colors.navyTint },
  gold: { color: colors.goldText, backgroundColor: colors.goldTint },
  teal: { color: colors.teal, backgroundColor: colors.tealTint },
  red: { color: colors.red, backgroundColor: colors.redTint },
  violet: { color: colors.violet, backgroundColor: colors.violetTint },
  neutral: { color: colors.secondary, backgroundColor: colors.inset },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export const radii = { tile: 10, input: 12, button: 14, card: 16, hero: 20, chip: 22, sheet: 24 };
export const MIN_TOUCH_SIZE = 44;

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.05)',
  raised: '0 6px 14px rgba(30, 58, 110, 0.22)',
  bar: '0 -3px 10px rgba(15, 23, 42, 0.08)',
};

// Android selects a weight by family name only.
export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const textVariants = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 40, color: colors.text },
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, color: colors.text },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, color: colors.text },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.text },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, color: colors.secondary },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.secondary },
  small: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, color: colors.muted },
};
