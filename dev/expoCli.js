const { spawn } = require('node:child_process');

/** Runs `expo <command>` on this directory, with a dev entry that calls the API on `apiPort`. */
function spawnExpo(command, args, { apiPort, env, stdio = 'inherit' }) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), command, ...args], {
    cwd: __dirname,
    // Offline mode keeps the CLI from contacting Expo's hosted services, which nothing here uses.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      ...env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
    stdio,
  });
}

module.exports = { spawnExpo };
