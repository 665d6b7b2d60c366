import { createListenerSet } from "./createListenerSet";

const offsetFormats = new Map();

function getZoneOffsetMinutes(timeZone, epochMs) {
  if (!offsetFormats.has(timeZone)) {
    offsetFormats.set(
      timeZone,
      new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" }),
    );
  }
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormats.get(timeZone).format(epochMs));
  if (!match) return 0;
  const magnitude = Number(match[2]) * 60 + Number(match[3]);
  return match[1] === "+" ? magnitude : -magnitude;
}

/** Stands still until it is set. A null `state.timeZone` means the process's time zone. */
export function createFakeClock(state) {
  const listeners = createListenerSet();

  function setNow(timestamp) {
    state.nowMs = new Date(timestamp).getTime();
    listeners.notify();
  }

  return {
    getNowMs: () => state.nowMs,
    getUtcOffsetMinutes: (epochMs) =>
      state.timeZone
        ? getZoneOffsetMinutes(state.timeZone, epochMs)
        : 0 - new Date(epochMs).getTimezoneOffset(),
    subscribe: listeners.subscribe,

    setNow,
    advanceMinutes: (minutes) => setNow(state.nowMs + minutes * 60_000),
    setTimeZone(timeZone) {
      state.timeZone = timeZone;
      listeners.notify();
    },
  };
}
