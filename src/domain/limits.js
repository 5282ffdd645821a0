export const MAX_AMOUNT = "1000000000000";
export const MAX_QUANTITY = "1000000000000";
export const MAX_MARKUP_PCT = "1000";
export const MAX_RATE_PCT = "100";
export const MAX_INPUT_DECIMALS = 6;
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10000;
export const MAX_QUOTE_LINES = 2000;
