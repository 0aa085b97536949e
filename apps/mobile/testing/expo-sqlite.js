// The few calls of expo-sqlite that the app makes, over real SQLite.
const Database = require('better-sqlite3');

const files = new Map();
const open = new WeakSet();

async function openDatabaseAsync(name) {
  if (!files.has(name)) files.set(name, new Database(':memory:'));
  const database = files.get(name);
  open.add(database);
  return {
    execAsync: async (sql) => void database.exec(sql),
    closeAsync: async () => void open.delete(database),
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      return {
        nativeStatement: {},
        executeAsync: async (values) => statement.run(values),
        executeForRawResultAsync: async (values) => ({
          getAllAsync: async () => statement.raw().all(values),
        }),
        finalizeAsync: async () => undefined,
      };
    },
  };
}

module.exports = {
  files,
  openDatabaseAsync,
  async deleteDatabaseAsync(name) {
    if (open.has(files.get(name))) throw new Error('Unable to delete a database that is open.');
    files.delete(name);
  },
};
