/** Text limits are in characters. */
export const limits = {
  name: 200,
  reason: 2_000,
  evaluationText: 2_000,
  messageBody: 4_000,
  noteText: 10_000,
  fileBytes: 10 * 1024 * 1024,
  imagePixels: 100_000_000,
  importRows: 10_000,
  contractYears: 10,
  passwordMin: 12,
  passwordMax: 200,
} as const;
