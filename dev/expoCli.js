const { spawn } = require('node:child_process');

/** Runs `expo <command>` on this directory, with a dev entry that calls the API on `apiPort`. */
function spawnExpo(command, args, { apiPort, stdio = 'inherit' }) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), command, ...args], {
    cwd: __dirname,
    // These flags keep the CLI from contacting hosted services and downloading a desktop debugger.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
    stdio,
  });
}

module.exports = { spawnExpo };
