/**
 * Spread into a virtualised list of cards. The defaults suit short rows: they would render about
 * two screens of cards before the first frame, and keep 21 screens mounted.
 */
export const cardListProps = {initialNumToRender: 5, maxToRenderPerBatch: 4, windowSize: 5};
