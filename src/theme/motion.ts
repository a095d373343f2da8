export const FADE_DURATION_MS = 180;

/** Slightly underdamped: settles in about 350 ms with no visible bounce. */
export const SETTLE_SPRING = { mass: 1, stiffness: 260, damping: 30 } as const;
