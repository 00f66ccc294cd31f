/** A phone's scroll view holds its place by itself when rows are added above. */
export const holdsScrollPlace = true;
