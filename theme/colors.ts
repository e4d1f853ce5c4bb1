export type Tone = 'green' | 'blue' | 'amber' | 'purple' | 'teal' | 'grey' | 'red';

export interface ToneColors {
  /** A quiet ground. */
  tint: string;
  /** Text and icons on the tint, or on a card. */
  ink: string;
  /** Bars. */
  solid: string;
}

export interface Palette {
  isDark: boolean;
  background: string;
  card: string;
  border: string;
  text: string;
  muted: string;
  accent: string;
  /** White on sage has a contrast of only 2.2. */
  onAccent: string;
  danger: string;
  onDanger: string;
  /** A ticked box. Its tick is always white. */
  ticked: string;
  track: string;
  /** Used space that a scan cannot see. */
  unscanned: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
  /** The heatmap's size bands, smallest first. */
  heat: { fill: string; ink: string }[];
}

export const lightPalette: Palette = {
  isDark: false,
  background: '#F5F6F3',
  card: '#FFFFFF',
  border: '#E3E5DE',
  text: '#1A1B18',
  muted: '#5C6057',
  accent: '#A3B86C',
  onAccent: '#1A1B18',
  danger: '#B3322B',
  onDanger: '#FFFFFF',
  ticked: '#55682A',
  track: '#EBEDE6',
  unscanned: '#B4B8AD',
  scrim: 'rgba(20, 21, 18, 0.5)',
  tones: {
    green: { tint: '#E9F0DA', ink: '#55682A', solid: '#7C9540' },
    blue: { tint: '#E2EEF9', ink: '#1D5C99', solid: '#3F82C2' },
    amber: { tint: '#FBEFD9', ink: '#835208', solid: '#C27F16' },
    purple: { tint: '#F0E7F6', ink: '#6B3F92', solid: '#9265B8' },
    teal: { tint: '#DEF1EE', ink: '#14665D', solid: '#2E9488' },
    grey: { tint: '#ECEEE8', ink: '#50544B', solid: '#6C7166' },
    red: { tint: '#FBE7E5', ink: '#A82D27', solid: '#B3322B' },
  },
  heat: [
    { fill: '#EDF2DF', ink: '#1A1B18' },
    { fill: '#CFDCAB', ink: '#1A1B18' },
    { fill: '#A3C48F', ink: '#1A1B18' },
    { fill: '#69A592', ink: '#1A1B18' },
    { fill: '#2F6F73', ink: '#FFFFFF' },
  ],
};

export const darkPalette: Palette = {
  isDark: true,
  background: '#1A1B18',
  card: '#242522',
  border: '#383A35',
  text: '#F3F4F0',
  muted: '#B0B3AA',
  accent: '#A3B86C',
  onAccent: '#1A1B18',
  danger: '#F2A09A',
  onDanger: '#1A1B18',
  ticked: '#708738',
  track: '#353731',
  unscanned: '#676B61',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    green: { tint: '#353C29', ink: '#BCCF8A', solid: '#A3B86C' },
    blue: { tint: '#24374A', ink: '#9BC6EE', solid: '#6AA6DE' },
    amber: { tint: '#43361E', ink: '#EEC477', solid: '#E2A843' },
    purple: { tint: '#3A2F46', ink: '#D0B2EA', solid: '#B28CD4' },
    teal: { tint: '#203D39', ink: '#8DD5CB', solid: '#55B5A9' },
    grey: { tint: '#33352F', ink: '#C6C9C0', solid: '#A9ADA2' },
    red: { tint: '#472927', ink: '#F5AFAA', solid: '#F2A09A' },
  },
  heat: [
    { fill: '#333929', ink: '#F3F4F0' },
    { fill: '#4B5A30', ink: '#FFFFFF' },
    { fill: '#4A7754', ink: '#FFFFFF' },
    { fill: '#63A392', ink: '#1A1B18' },
    { fill: '#9CCFCB', ink: '#1A1B18' },
  ],
};
