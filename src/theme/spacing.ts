/** In dp. */
export const spacing = { xs: 4, sm: 8, md: 16, lg: 24 } as const;

/** In dp. */
export const MIN_TOUCH_TARGET_SIZE = 48;
