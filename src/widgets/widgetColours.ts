import { DARK, LIGHT, type Palette } from '@/theme/palette';

export type WidgetColours = Pick<
  Palette,
  'card' | 'text' | 'grey' | 'lead' | 'onLead' | 'brand' | 'onBrand' | 'onBar' | 'amber' | 'red' | 'star'
>;

function coloursOf({
  card,
  text,
  grey,
  lead,
  onLead,
  brand,
  onBrand,
  onBar,
  amber,
  red,
  star,
}: Palette): WidgetColours {
  return { card, text, grey, lead, onLead, brand, onBrand, onBar, amber, red, star };
}

export const WIDGET_COLOURS = { light: coloursOf(LIGHT), dark: coloursOf(DARK) };
