// Events and syncs run one at a time, so a device call that never settles would block all later
// ones. A geofence handler has about 10 seconds; the calendar is the slowest and syncs last.

export const POSITION_TIMEOUT_MS = 2000;
export const DEFAULT_TIMEOUT_MS = 3000;
export const CALENDAR_TIMEOUT_MS = 15_000;

/** Settles as `promise` does, or rejects after `timeoutMs`. */
export async function rejectAfterTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    const rejectCall = () => reject(new Error(`Device call did not settle within ${timeoutMs} ms`));
    timeoutId = setTimeout(rejectCall, timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Returns `adapter` with a timeout on each method but requestPermission, which awaits the user. */
export function addTimeouts(adapter, timeoutMs) {
  const methodEntries = Object.keys(adapter).map((name) => [
    name,
    (...args) => {
      const promise = adapter[name](...args);
      return name === "requestPermission" ? promise : rejectAfterTimeout(promise, timeoutMs);
    },
  ]);
  return Object.fromEntries(methodEntries);
}
