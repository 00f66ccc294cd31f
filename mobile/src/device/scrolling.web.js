/** In a browser FlashList corrects from a stale offset when new rows take several passes to measure. */
export const holdsScrollPlace = false;
