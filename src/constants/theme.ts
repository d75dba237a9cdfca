import type { TextStyle } from 'react-native';

const light = {
  dark: false,
  /** Also fields and chips inside a card. */
  page: '#F0F0F3',
  card: '#FFFFFF',
  /** Fills, dividers and the segment track. */
  muted: '#E0E1E6',
  thumb: '#FFFFFF',
  text: '#000000',
  secondary: '#60646C',
  outline: '#858993',
  accent: '#F5A95C',
  onAccent: '#1A1A1A',
  accentText: '#995209',
  accentIcon: '#C3680C',
  positive: '#0B7343',
  warning: '#7A5F00',
  negative: '#C51C21',
  scrim: '#00000073',
  /** Five chart series, then "other". */
  series: ['#2A78D6', '#EB6834', '#1AA976', '#C88800', '#E56C9A', '#91959D'],
};

export type Theme = typeof light;

const dark: Theme = {
  dark: true,
  page: '#000000',
  card: '#161616',
  muted: '#2A2A2A',
  thumb: '#4D4D4D',
  text: '#FFFFFF',
  secondary: '#A3A3A3',
  outline: '#636363',
  accent: '#D4AF37',
  onAccent: '#1A1A1A',
  accentText: '#D4AF37',
  accentIcon: '#D4AF37',
  positive: '#32D583',
  warning: '#FB923C',
  negative: '#F97066',
  scrim: '#000000B3',
  series: ['#3987E5', '#D95926', '#199E70', '#C98500', '#D55181', '#636363'],
};

export const THEMES = { light, dark };

/** The same in both themes. White text has a contrast of 4.5 on each. */
export const PERSON_FILLS = {
  blue: '#2563C9',
  orange: '#B8480F',
  green: '#0B7343',
  pink: '#C2337A',
  purple: '#7A45C9',
  teal: '#0A7480',
  grey: '#60646C',
} as const;

export const TONES = [
  'text',
  'secondary',
  'outline',
  'onAccent',
  'accentText',
  'accentIcon',
  'positive',
  'warning',
  'negative',
] as const;

/** The colours that text and icons may take. */
export type Tone = (typeof TONES)[number];

const WASHES = { band: '14', footer: '1A', badge: '1F', chosen: '47' };

/** A see-through coat of a colour: 8% for a band, 10% for a footer, 12% for a badge, 28% for a choice. */
export const wash = (colour: string, strength: keyof typeof WASHES): string => colour + WASHES[strength];

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, listEnd: 64 } as const;

export const RADIUS = { key: 8, field: 10, button: 12, card: 16, dialog: 20, sheet: 24, pill: 999 } as const;

export const SIZE = { touch: 44, header: 48, row: 52, iconSlot: 38, tabBar: 64 } as const;

/** Milliseconds. */
export const DURATION = { sheet: 260, thumb: 180, toast: 5000 } as const;

/** One family per weight and no `fontWeight`, or Android falls back to the system font. */
export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE = {
  hero: { fontSize: 36, lineHeight: 42, fontFamily: FONT.bold },
  pageTitle: { fontSize: 28, lineHeight: 34, fontFamily: FONT.semibold },
  tile: { fontSize: 20, lineHeight: 28, fontFamily: FONT.bold },
  sheetTitle: { fontSize: 18, lineHeight: 26, fontFamily: FONT.bold },
  section: { fontSize: 17, lineHeight: 24, fontFamily: FONT.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONT.medium },
  prose: { fontSize: 16, lineHeight: 24, fontFamily: FONT.regular },
  row: { fontSize: 15, lineHeight: 21, fontFamily: FONT.semibold },
  chip: { fontSize: 14, lineHeight: 20, fontFamily: FONT.medium },
  chipActive: { fontSize: 14, lineHeight: 20, fontFamily: FONT.bold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT.medium },
  tick: { fontSize: 11, lineHeight: 14, fontFamily: FONT.medium },
} as const satisfies Record<string, TextStyle>;

export type TypeStyle = keyof typeof TYPE;

/** How far the phone's text size setting may enlarge text. As in the system's apps, large titles and tabs grow less. */
export const GROWTH = { text: 2, pageTitle: 1.4, tabLabel: 1.1 } as const;
