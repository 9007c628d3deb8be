/** The same in both themes: the navy surfaces and what is drawn on them. */
export const brand = {
  navy: '#1A2151',
  navyDeep: '#0D112B',
  indigo: '#354088',
  indigoLight: '#6673C9',
  lime: '#94C23C',
  limeLight: '#DFFFA0',
  limeGlow: 'rgba(148, 194, 60, 0.3)',
  gold: '#F6C445',
  white: '#FFFFFF',
  ink: '#1C1F2A',
  onNavyMuted: '#BFC3D9',
  onNavyFill: 'rgba(255, 255, 255, 0.12)',
  onNavyWarning: '#FFC46B',
  scrim: '#080C16',
  nightGradient: ['#0D1830', '#161B3D', '#080C16'],
  limeGradient: ['#DFFFA0', '#94C23C'],
} as const;

export type Tone =
  | 'neutral'
  | 'blue'
  | 'teal'
  | 'green'
  | 'lime'
  | 'amber'
  | 'orange'
  | 'red'
  | 'pink'
  | 'orchid'
  | 'violet'
  | 'indigo';

export interface Palette {
  page: string;
  card: string;
  border: string;
  /** The outline of a field, radio button or check box: 3:1 against `card`. */
  controlBorder: string;
  fill: string;
  track: string;
  selectedFill: string;
  text: string;
  textMuted: string;
  heading: string;
  primary: string;
  onPrimary: string;
  loss: string;
  bar: string;
  featureGradient: readonly [string, string];
  /** `text` has 4.5:1 against both `background` and `card`. */
  tones: Record<Tone, { background: string; text: string }>;
}

export const lightPalette: Palette = {
  page: '#F8F9FC',
  card: brand.white,
  border: '#E5E5EA',
  controlBorder: '#8A8D99',
  fill: '#F2F2F7',
  track: '#E8E8EE',
  selectedFill: '#EAEDF7',
  text: brand.ink,
  textMuted: '#5F6372',
  heading: brand.navy,
  primary: brand.navy,
  onPrimary: brand.white,
  loss: '#FF9500',
  bar: brand.navyDeep,
  featureGradient: [brand.navy, brand.navyDeep],
  tones: {
    neutral: { background: '#EFEFF4', text: '#4A4E5C' },
    blue: { background: '#E5F1FF', text: '#0058B8' },
    teal: { background: '#DDF6F5', text: '#056B69' },
    green: { background: '#E2FBE9', text: '#1A6E2E' },
    lime: { background: brand.limeLight, text: '#3F5F08' },
    amber: { background: '#FFF8E1', text: '#855400' },
    orange: { background: '#FFF0E2', text: '#A04A00' },
    red: { background: '#FFE9E7', text: '#B5221A' },
    pink: { background: '#FFE8F2', text: '#B01E63' },
    orchid: { background: '#F7E8FC', text: '#8E2BB5' },
    violet: { background: '#F1EEFF', text: '#5F3BBF' },
    indigo: { background: '#E8EBFB', text: '#354088' },
  },
};

export const darkPalette: Palette = {
  page: '#080C16',
  card: '#161B3D',
  border: '#2D3672',
  controlBorder: '#8189B8',
  fill: '#222853',
  track: '#2A3163',
  selectedFill: '#2A3163',
  text: '#ECEDF5',
  textMuted: '#B0B5CF',
  heading: brand.white,
  primary: brand.limeLight,
  onPrimary: brand.navy,
  loss: '#FFB04D',
  bar: '#1D234D',
  featureGradient: ['#252C5C', '#161B3D'],
  tones: {
    neutral: { background: '#272D58', text: '#CDD0E3' },
    blue: { background: '#142F57', text: '#9CCAFF' },
    teal: { background: '#0F3842', text: '#7FE0DB' },
    green: { background: '#143A2C', text: '#8FE6A6' },
    lime: { background: '#2C3D22', text: brand.limeLight },
    amber: { background: '#332A17', text: '#FFD27F' },
    orange: { background: '#40291F', text: '#FFBB85' },
    red: { background: '#451F2C', text: '#FFABA4' },
    pink: { background: '#431E42', text: '#FFA6CF' },
    orchid: { background: '#382055', text: '#E3AEFA' },
    violet: { background: '#292359', text: '#C9BAFF' },
    indigo: { background: '#242C68', text: '#B8C2FF' },
  },
};
