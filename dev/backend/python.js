const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt';

/** Runs the server's Python in server/ and resolves to its stdout. Rejects with its stderr. */
async function runPython(args, { env, encoding = 'utf8' } = {}) {
  try {
    const { stdout } = await promisify(execFile)(PYTHON_PATH, args, {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...env },
      encoding,
    });
    return stdout;
  } catch (error) {
    const stderr = String(error.stderr ?? '').trim();
    const missingModule = stderr.match(/No module named \S+/)?.[0];
    if (error.code === 'ENOENT' || missingModule) {
      const cause = missingModule ?? 'no server/.venv';
      throw new Error(`The server's packages are missing (${cause}). Run: ${INSTALL_COMMAND}`);
    }
    throw new Error(stderr || error.message);
  }
}

module.exports = { PYTHON_PATH, SERVER_DIRECTORY, runPython };
