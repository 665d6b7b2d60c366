// An app whose results do not depend on the process's time zone. London is on UTC until
// 28 March 2027 and again from 31 October.

import { ValidationError } from "../../src/domain/ValidationError";
import { createTestApp, readAllRows } from "./createTestApp";

/** Returns an app onboarded on `date`. `options` go to createTestApp. */
export function createLondonApp(date, policy = {}, options = {}) {
  return createTestApp({ now: `${date}T12:00Z`, timeZone: "Europe/London", policy, ...options });
}

/** Moves the clock to about midday on `date`. */
export function setToday({ device }, date) {
  device.clock.setNow(`${date}T12:00Z`);
}

/** Asserts that `action` throws a matching ValidationError and changes no row. */
export async function expectRefusal(app, action, field, messagePattern) {
  await app.services.waitForSync();
  const rowsBefore = readAllRows(app);
  const result = (async () => action())();
  await expect(result).rejects.toBeInstanceOf(ValidationError);
  await expect(result).rejects.toMatchObject({
    field,
    message: expect.stringMatching(messagePattern),
  });
  expect(readAllRows(app)).toEqual(rowsBefore);
}
