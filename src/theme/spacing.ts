export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, tile: 20, card: 28, full: 999 } as const;

export const touchTarget = { parent: 44, child: 56 } as const;

/** Below this safe-area height, parent screens use smaller controls. */
export const COMPACT_HEIGHT = 700;

/** The widest that the content of a parent screen grows on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
