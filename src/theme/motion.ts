/** The app's one spring. Reanimated skips every animation when the system asks to reduce motion. */
export const SPRING = { damping: 17, stiffness: 190, mass: 0.8 } as const;

export const FADE_DURATION_MS = 200;
