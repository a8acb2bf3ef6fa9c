import {setTimeout as sleep} from 'node:timers/promises';

/** Polls `readValue` until it returns a truthy value, and returns that. */
export async function waitUntil(
  readValue,
  {timeoutMs = 120000, intervalMs = 50} = {},
) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await sleep(intervalMs);
  }
  throw new Error(`${readValue} stayed falsy for timeoutMs=${timeoutMs}`);
}
