export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const RADIUS = { control: 8, card: 12, raisedCard: 16 };
export const MIN_TOUCH_SIZE = 48;
export const FAB_SIZE = 56;
export const MAX_CONTENT_WIDTH = 720;
