type Hex = `#${string}`;

export type Tone = 'green' | 'red' | 'amber' | 'blue' | 'violet' | 'grey';

/** A tone is a text colour, and `wash` has the ground to go under it. `brand` is only ever a fill. */
export interface Palette extends Record<Tone, Hex> {
  isDark: boolean;
  page: Hex;
  card: Hex;
  inset: Hex;
  text: Hex;
  brand: Hex;
  onBrand: Hex;
  lead: Hex;
  leadInset: Hex;
  onLead: Hex;
  bar: Hex;
  onBar: Hex;
  idleTab: Hex;
  star: Hex;
  scrim: Hex;
  /** Behind the widget previews. */
  wallpaper: Hex;
  wash: Record<Tone, Hex>;
}

export const LIGHT: Palette = {
  isDark: false,
  page: '#F5F4EE',
  card: '#FFFFFF',
  inset: '#EEEDE7',
  text: '#0E100E',
  brand: '#12CF74',
  onBrand: '#06200F',
  lead: '#12CF74',
  leadInset: '#11BD6A',
  onLead: '#06200F',
  bar: '#111310',
  onBar: '#FFFFFF',
  idleTab: '#CFCEC5',
  star: '#D99A00',
  wallpaper: '#2C4741',
  scrim: '#0E100E8C',
  green: '#00703C',
  red: '#B9231F',
  amber: '#855A00',
  blue: '#1D5FBF',
  violet: '#6242B8',
  grey: '#62615C',
  wash: {
    green: '#E1F7EA',
    red: '#FCE9E6',
    amber: '#FDF1D6',
    blue: '#E6EEFC',
    violet: '#EFEAFC',
    grey: '#EEEDE7',
  },
};

export const DARK: Palette = {
  ...LIGHT,
  isDark: true,
  page: '#141412',
  card: '#1F1F1C',
  inset: '#2C2C27',
  text: '#F4F3EC',
  lead: '#005C2E',
  leadInset: '#1F7047',
  onLead: '#FFFFFF',
  bar: '#33332D',
  scrim: '#000000B8',
  green: '#55E09B',
  red: '#FF9088',
  amber: '#F2C25B',
  blue: '#8FB9FF',
  violet: '#BFA9FF',
  grey: '#A9A89F',
  wash: {
    green: '#17301F',
    red: '#43221F',
    amber: '#3B3015',
    blue: '#1D2C45',
    violet: '#2F2748',
    grey: '#2C2C27',
  },
};
