/** Reanimated skips it when the system asks for reduced motion. */
export const SHORT = { duration: 180 };
