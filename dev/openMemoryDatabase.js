import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

/**
 * Opens real SQLite in memory behind expo-sqlite's synchronous methods. `bytes` is an earlier
 * result of `serializeSync`.
 */
export async function openMemoryDatabase(bytes) {
  const { Database } = await initSqlJs();
  const connection = new Database(bytes);

  function getAllSync(source, parameters = []) {
    const statement = connection.prepare(source);
    try {
      statement.bind(parameters.map((value) => value ?? null));
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const values = statement.get();
        const row = {};
        columnNames.forEach((name, index) => (row[name] = values[index]));
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  // expo-sqlite reads the row id through the C API, which sql.js lacks. This query stands in for
  // that call, so it alone is prepared once.
  let rowIdStatement = null;

  function getLastInsertRowId() {
    rowIdStatement ??= connection.prepare("SELECT last_insert_rowid()");
    const [rowId] = rowIdStatement.get([]);
    rowIdStatement.reset();
    return rowId;
  }

  const database = {
    getAllSync,
    getFirstSync: (source, parameters) => getAllSync(source, parameters)[0] ?? null,
    execSync: (source) => void connection.exec(source),

    runSync(source, parameters) {
      getAllSync(source, parameters);
      return { lastInsertRowId: getLastInsertRowId(), changes: connection.getRowsModified() };
    },

    withTransactionSync(task) {
      try {
        database.execSync("BEGIN");
        task();
        database.execSync("COMMIT");
      } catch (error) {
        database.execSync("ROLLBACK");
        throw error;
      }
    },

    serializeSync() {
      const { foreign_keys: foreignKeys } = database.getFirstSync("PRAGMA foreign_keys");
      const serializedBytes = connection.export();
      // export reopens the connection, which frees its statements and resets its pragmas.
      rowIdStatement = null;
      database.execSync(`PRAGMA foreign_keys = ${foreignKeys}`);
      return serializedBytes;
    },

    closeSync: () => connection.close(),
  };
  return database;
}
