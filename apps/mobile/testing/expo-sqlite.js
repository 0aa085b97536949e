// The few calls of expo-sqlite that the app makes, over real SQLite.
const Database = require('better-sqlite3');

const files = new Map();

async function openDatabaseAsync(name) {
  if (!files.has(name)) files.set(name, new Database(':memory:'));
  const database = files.get(name);
  return {
    execAsync: async (sql) => void database.exec(sql),
    closeAsync: async () => undefined,
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      return {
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
  deleteDatabaseAsync: async (name) => void files.delete(name),
};
