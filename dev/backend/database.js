const { randomBytes } = require('node:crypto');
const path = require('node:path');

const { runPython } = require('./python');

const SCRIPT_PATH = path.join(__dirname, 'manage_database.py');

function getDatabaseUrl() {
  return process.env.DATABASE_URL || 'postgresql:///haulslip_dev';
}

/** Returns the URL of a uniquely named database on the PostgreSQL that DATABASE_URL names. */
function getTemporaryDatabaseUrl() {
  const databaseName = `haulslip_test_${randomBytes(6).toString('hex')}`;
  // Not parsed with URL, which rejects the valid form postgresql://user@/name?host=/socket.
  return getDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Creates the database if it is missing, and applies the migrations. */
async function prepareDatabase(databaseUrl) {
  const env = { DATABASE_URL: databaseUrl };
  await runPython([SCRIPT_PATH, 'create'], { env });
  await runPython(['-m', 'alembic', 'upgrade', 'head'], { env });
}

async function dropDatabase(databaseUrl) {
  await runPython([SCRIPT_PATH, 'drop'], { env: { DATABASE_URL: databaseUrl } });
}

module.exports = { dropDatabase, getDatabaseUrl, getTemporaryDatabaseUrl, prepareDatabase };
