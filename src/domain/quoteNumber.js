const MIN_SEQUENCE_DIGITS = 4;

export function buildQuoteNumber(year, sequence) {
  return `Q-${year}-${String(sequence).padStart(MIN_SEQUENCE_DIGITS, "0")}`;
}

/** Returns "Q-2026-0001" for the first revision and "Q-2026-0001/R2" for the second. */
export function formatQuoteNumber({ number, revision }) {
  return revision > 1 ? `${number}/R${revision}` : number;
}
