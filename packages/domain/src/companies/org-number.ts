const WEIGHTS = [3, 2, 7, 6, 5, 4, 3, 2];

/** The modulus-11 check digit of the first eight digits. No number ends in 10, so that one is never valid. */
export function orgNumberCheckDigit(digits: string): number {
  const sum = WEIGHTS.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
  return (11 - (sum % 11)) % 11;
}

/** Drops the spaces, and the `NO` and `MVA` of a VAT number. */
export const normaliseOrgNumber = (typed: string): string => typed.replace(/[\s.]/g, '').replace(/^NO|MVA$/gi, '');

export const isOrgNumber = (digits: string): boolean =>
  /^\d{9}$/.test(digits) && digits !== '000000000' && orgNumberCheckDigit(digits) === Number(digits[8]);

export const formatOrgNumber = (digits: string): string => digits.replace(/(\d{3})(?=\d)/g, '$1\u00a0');
