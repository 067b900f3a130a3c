const BASE_DELAY_MS = 500
const MAX_DELAY_MS = 15_000

/** Exponential backoff. The jitter keeps many clients from retrying at the same instant. */
export function getBackoffDelay(failureCount: number): number {
  const delay = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS)
  return delay * (0.5 + Math.random() / 2)
}
