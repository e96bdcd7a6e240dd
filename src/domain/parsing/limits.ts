/** All lengths are in code points. */
export const MAX_NAME_LENGTH = 80;
export const MAX_QUANTITY_LENGTH = 20;
export const MAX_INPUT_LENGTH = 20000;
export const MAX_ITEMS_PER_LINE = 50;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export const countCodePoints = (text: string): number =>
  text.replace(SURROGATE_PAIR, '_').length;
