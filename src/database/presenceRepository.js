import { insertRow } from "./statements";

export function createPresenceRepository(database) {
  return {
    listAll: () => database.getAllSync("SELECT * FROM Presence ORDER BY enteredMs"),

    replaceAll(entries) {
      database.runSync("DELETE FROM Presence");
      for (const entry of entries) insertRow(database, "Presence", entry);
    },
  };
}
