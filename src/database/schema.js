import { MIGRATIONS } from "./migrations";

export class UnsupportedSchemaError extends Error {
  constructor(version) {
    super(`Unsupported schema version ${version}; expected at most ${MIGRATIONS.length}`);
    this.name = "UnsupportedSchemaError";
  }
}

/** Configures the connection and applies missing migrations. A newer database is not written to. */
export function prepareDatabase(database) {
  database.execSync("PRAGMA busy_timeout = 2000");
  const version = database.getFirstSync("PRAGMA user_version").user_version;
  if (version > MIGRATIONS.length) throw new UnsupportedSchemaError(version);

  // secure_delete overwrites deleted rows, which hold the user's whereabouts.
  database.execSync(
    "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON",
  );
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    database.withTransactionSync(() => {
      database.execSync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Drops and recreates every table. The caller supplies the transaction. */
export function recreateTables(database) {
  // Newest first, so that a table is dropped before the tables it references.
  const tables = database.getAllSync(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC",
  );
  for (const { name } of tables) database.execSync(`DROP TABLE "${name}"`);
  for (const migration of MIGRATIONS) database.execSync(migration);
}
