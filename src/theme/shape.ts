export const MARGIN = 16;
/** Between cards, fields and buttons. */
export const GAP = 8;
/** Between the rows of a group. */
export const SEAM = 2;
/** The least that a thumb needs. */
export const TARGET = 44;
/** On a wider screen the app is a centred column. */
export const COLUMN = 560;

export const RADIUS = { lead: 24, card: 20, tile: 16, pill: 999 } as const;

/** Only for what floats. */
export const SHADOW = '0 6px 16px rgba(0, 0, 0, 0.18)';
