export const CAIRO_TIME_ZONE = 'Africa/Cairo';
