// The recorder and the recognizer must agree on these, because Android does not resample.
export const SAMPLE_RATE_HZ = 16_000;
export const CHANNEL_COUNT = 1;
