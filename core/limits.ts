export const MEGABYTE = 1024 * 1024;

/** How much each kind of input may hold. Text is counted in characters. */
export const LIMITS = {
  name: 120,
  email: 254,
  password: 200,
  unit: 40,
  note: 2_000,
  /** About an hour of speech. A dictation without a pause can be one row, so rows share it. */
  transcript: 60_000,
  rowsPerVisit: 1_000,
  hectares: 100_000,
  quantity: 1_000_000_000,
  /** A JSON request, once decompressed. */
  bodyBytes: 8 * MEGABYTE,
  photoBytes: 20 * MEGABYTE,
  photoPixels: 64_000_000,
  /** A stored photo's longer side, in pixels. */
  photoSide: 1600,
} as const;
