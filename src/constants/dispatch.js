/** The server dispatches only to drivers that it has seen within this time. */
export const MAX_POSITION_AGE_MS = 120_000;
