export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const RADIUS = { field: 12, card: 16, hero: 24, button: 32, pill: 999 };
export const SIZE = { tile: 40, touch: 44, control: 52 };
export const CARD_SHADOW = '0px 2px 8px rgba(0, 0, 0, 0.05)';
