/** Removes spaces and an "IMO" prefix, so that "imo 907 4729" becomes "9074729". */
export function normalizeImoNumber(text: string): string {
  return text.replace(/\s/g, '').replace(/^imo(no\.?)?[:#-]?/i, '');
}

/** The seventh digit is the sum of the first six, weighted 7 to 2, modulo 10. */
export function hasValidCheckDigit(imoNumber: string): boolean {
  const digits = [...imoNumber].map(Number);
  const weightedSum = digits
    .slice(0, 6)
    .reduce((sum, digit, index) => sum + digit * (7 - index), 0);
  return weightedSum % 10 === digits[6];
}
