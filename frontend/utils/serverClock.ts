/**
 * Returns how far the server's clock is ahead of the device's. The server read `serverTimeMs` at
 * some point between `sentAtMs` and `receivedAtMs`, so latency alone gives an offset of 0.
 */
export function estimateClockOffsetMs(
  serverTimeMs: number,
  sentAtMs: number,
  receivedAtMs: number,
): number {
  if (serverTimeMs < sentAtMs) return serverTimeMs - sentAtMs;
  if (serverTimeMs > receivedAtMs) return serverTimeMs - receivedAtMs;
  return 0;
}
