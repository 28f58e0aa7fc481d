export type Tone = 'brand' | 'good' | 'attention' | 'danger' | 'neutral';

interface ToneColors {
  icon: string;
  tint: string;
  /** Has a contrast of at least 4.5 on the tint, the card and the page. */
  text: string;
}

const fonts = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

const metrics = {
  fonts,
  typography: {
    display: { family: fonts.bold, size: 26, lineHeight: 32 },
    figure: { family: fonts.bold, size: 22, lineHeight: 28 },
    title: { family: fonts.bold, size: 20, lineHeight: 28 },
    heading: { family: fonts.semibold, size: 16, lineHeight: 24 },
    button: { family: fonts.semibold, size: 15, lineHeight: 20 },
    input: { family: fonts.regular, size: 15, lineHeight: 20 },
    strong: { family: fonts.semibold, size: 14, lineHeight: 20 },
    body: { family: fonts.regular, size: 14, lineHeight: 20 },
    label: { family: fonts.semibold, size: 13, lineHeight: 18 },
    caption: { family: fonts.regular, size: 12, lineHeight: 16 },
    badge: { family: fonts.semibold, size: 11, lineHeight: 16 },
  },
  radius: { control: 12, card: 16, sheet: 20, round: 999 },
  screenMargin: 16,
  cardGap: 12,
  minTouchSize: 44,
  controlHeight: 48,
};

export type TextVariant = keyof typeof metrics.typography;

const lightTones: Record<Tone, ToneColors> = {
  brand: { icon: '#1E5BAC', tint: '#EFF6FF', text: '#1E5BAC' },
  good: { icon: '#16A34A', tint: '#F0FDF4', text: '#15803D' },
  attention: { icon: '#D97706', tint: '#FFFBEB', text: '#B45309' },
  danger: { icon: '#DC2626', tint: '#FEF2F2', text: '#B91C1C' },
  neutral: { icon: '#6B7280', tint: '#F3F4F6', text: '#4B5563' },
};

export const lightTheme = {
  ...metrics,
  isDark: false,
  tones: lightTones,
  colors: {
    /** Fills that carry `onBrand` text. Blue text and icons use `tones.brand`. */
    brand: '#1E5BAC',
    brandGradientEnd: '#0066CC',
    dangerFill: '#DC2626',
    onBrand: '#FFFFFF',
    page: '#F5F7FF',
    card: '#FFFFFF',
    hairline: '#E5EAF2',
    field: '#F3F4F6',
    text: '#111827',
    secondaryText: '#5F6775',
    backdrop: 'rgba(15, 23, 42, 0.45)',
  },
  shadows: {
    card: '0px 4px 12px rgba(15, 23, 42, 0.06)',
    raised: '0px 6px 16px rgba(30, 91, 172, 0.3)',
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  tones: {
    brand: { icon: '#6AA5F5', tint: '#172A47', text: '#8DBBFA' },
    good: { icon: '#34D170', tint: '#122E20', text: '#6EE7A0' },
    attention: { icon: '#F5A524', tint: '#352810', text: '#FBC56A' },
    danger: { icon: '#F87171', tint: '#3A1A1E', text: '#FCA5A5' },
    neutral: { icon: '#9AA5B8', tint: '#232C3D', text: '#C3CBD9' },
  },
  colors: {
    ...lightTheme.colors,
    brand: '#2A6BC4',
    page: '#0B1220',
    card: '#161E2E',
    hairline: '#2A3448',
    field: '#232C3D',
    text: '#F1F5F9',
    secondaryText: '#A3AEC0',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};
