const { spawn } = require('node:child_process');
const fs = require('node:fs');

const { waitForServer } = require('./processes');
const { PYTHON_PATH, SERVER_DIRECTORY, runPython } = require('./python');

/**
 * Starts uvicorn with `settings` as its environment, and resolves once /ready answers.
 * `output` is the stdio target of its log.
 */
async function startApiServer({ settings, port, uvicornArgs = [], output = 'inherit' }) {
  fs.mkdirSync(settings.MEDIA_DIR, { recursive: true });
  const childProcess = spawn(
    PYTHON_PATH,
    ['-m', 'uvicorn', 'haulslip.main:create_app', '--factory', '--port', port, ...uvicornArgs],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...settings },
      stdio: ['ignore', output, output],
    },
  );
  const apiBaseUrl = `http://127.0.0.1:${port}`;
  await waitForServer(childProcess, `${apiBaseUrl}/ready`);
  return { apiBaseUrl, childProcess };
}

/** Runs `python -m haulslip <args>` and resolves to the JSON that it prints. */
async function runServerCommand(args, settings) {
  return JSON.parse(await runPython(['-m', 'haulslip', ...args], { env: settings }));
}

module.exports = { runServerCommand, startApiServer };
