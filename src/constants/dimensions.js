export const SCREEN_PADDING = 20;
export const CARD_PADDING = 16;
export const GAP = 14;
export const MIN_TOUCH_SIZE = 44;

export const CORNER_RADII = {
  card: 24,
  sheet: 28,
  button: 16,
  field: 14,
  cell: 13,
  narrowCell: 9,
  pill: 999,
};
