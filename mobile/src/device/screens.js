/** Whether the system slides screens in, and takes covered ones out of sight and reach without changing their size. */
export const hasNativeScreens = true;

export const coveredStyle = null;
