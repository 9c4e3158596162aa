const fs = require('node:fs');
const path = require('node:path');

/** Ignored by git. It holds uploaded photos, the server log and the state file. */
const DATA_DIRECTORY = path.resolve(__dirname, '../.data');
const STATE_PATH = path.join(DATA_DIRECTORY, 'state.json');

/** Returns { jwtSecret, apiBaseUrl, apiKey } of the last `npm run dev`, or {} before the first. */
function readDevState() {
  return fs.existsSync(STATE_PATH) ? JSON.parse(fs.readFileSync(STATE_PATH, 'utf8')) : {};
}

function writeDevState(state) {
  fs.writeFileSync(STATE_PATH, JSON.stringify(state, null, 2), { mode: 0o600 });
}

module.exports = { DATA_DIRECTORY, readDevState, writeDevState };
