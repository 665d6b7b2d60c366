import { insertRow, updateRow } from "./statements";

const toOffice = (row) => ({ ...row, active: row.active === 1 });

export function createOfficeRepository(database) {
  return {
    listAll: () => database.getAllSync("SELECT * FROM Office ORDER BY id").map(toOffice),

    listActive: () =>
      database.getAllSync("SELECT * FROM Office WHERE active = 1 ORDER BY id").map(toOffice),

    find(id) {
      const row = database.getFirstSync("SELECT * FROM Office WHERE id = ?", [id]);
      return row && toOffice(row);
    },

    findFirst() {
      const row = database.getFirstSync("SELECT * FROM Office ORDER BY id LIMIT 1");
      return row && toOffice(row);
    },

    insert: (office) => insertRow(database, "Office", office).lastInsertRowId,

    update: (id, changes) => updateRow(database, "Office", id, changes),
  };
}
