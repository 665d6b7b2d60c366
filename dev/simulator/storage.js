// Keeps the database and the fake device's state across a reload.

const STORAGE_KEY = "tallyday-simulator";

export function loadSnapshot() {
  const { deviceState, database } = JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};
  return {
    deviceState,
    databaseBytes:
      database && Uint8Array.from(atob(database), (character) => character.charCodeAt(0)),
  };
}

export function saveSnapshot({ device, database }) {
  const binaryText = Array.from(database.serializeSync(), (byte) => String.fromCharCode(byte)).join(
    "",
  );
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ deviceState: device.state, database: btoa(binaryText) }),
  );
}

export function clearSnapshot() {
  localStorage.removeItem(STORAGE_KEY);
}
