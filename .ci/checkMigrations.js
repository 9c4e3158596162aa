// Fails if the server's models differ from what its migrations create in a temporary database.
const {
  dropDatabase,
  getTemporaryDatabaseUrl,
  prepareDatabase,
} = require('../dev/backend/database');
const { runPython } = require('../dev/backend/python');

async function checkMigrations() {
  const databaseUrl = getTemporaryDatabaseUrl();
  try {
    await prepareDatabase(databaseUrl);
    console.log(
      await runPython(['-m', 'alembic', 'check'], { env: { DATABASE_URL: databaseUrl } }),
    );
  } finally {
    await dropDatabase(databaseUrl);
  }
}

checkMigrations().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
