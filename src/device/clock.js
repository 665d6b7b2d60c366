import { MINUTE_MS } from "../domain/dates";

export function getNowMs() {
  return Date.now();
}

export function getUtcOffsetMinutes(epochMs) {
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  return 0 - new Date(epochMs).getTimezoneOffset();
}

export function subscribe(listener) {
  let timeoutId;

  // Each delay is derived from the clock because an interval drifts while the app is suspended.
  function scheduleTick() {
    timeoutId = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick() {
    scheduleTick();
    listener();
  }

  scheduleTick();
  return () => clearTimeout(timeoutId);
}
