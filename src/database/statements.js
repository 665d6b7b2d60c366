// Table and column names come from the repositories; every value is a bound parameter.

export function insertRow(database, table, row, conflictClause = "") {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => "?").join(", ");
  return database.runSync(
    `INSERT INTO ${table} (${columns.join(", ")}) VALUES (${placeholders}) ${conflictClause}`,
    Object.values(row),
  );
}

export function upsertRow(database, table, keyColumn, row) {
  const assignments = Object.keys(row).map((column) => `${column} = excluded.${column}`);
  insertRow(
    database,
    table,
    row,
    `ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(", ")}`,
  );
}

export function updateRow(database, table, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  database.runSync(`UPDATE ${table} SET ${assignments.join(", ")} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}
