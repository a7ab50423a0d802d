export type InsuranceNumberError = 'format' | 'checkDigit';

const INSURANCE_NUMBER_PATTERN = /^[A-Z]\d{9}$/;

export function normalizeInsuranceNumber(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

/**
 * The letter becomes 01–26. Those two digits and the next eight are weighted
 * 1, 2, 1, 2…, and the digit sums of the products are added modulo 10.
 */
function calculateCheckDigit(insuranceNumber: string): number {
  const letterOrdinal = insuranceNumber.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  const digits =
    String(letterOrdinal).padStart(2, '0') + insuranceNumber.slice(1, 9);
  const total = [...digits]
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2))
    .reduce(
      (sum, product) => sum + Math.floor(product / 10) + (product % 10),
      0,
    );
  return total % 10;
}

/** Ignores case and whitespace in `text`. Returns `null` for a valid number. */
export function findInsuranceNumberError(
  text: string,
): InsuranceNumberError | null {
  const insuranceNumber = normalizeInsuranceNumber(text);
  if (!INSURANCE_NUMBER_PATTERN.test(insuranceNumber)) {
    return 'format';
  }
  return calculateCheckDigit(insuranceNumber) === Number(insuranceNumber[9])
    ? null
    : 'checkDigit';
}
