export const hasNativeScreens = false;

/** The browser neither lays out nor paints it, yet it keeps its size and where it was scrolled to. */
export const coveredStyle = { contentVisibility: 'hidden' };
