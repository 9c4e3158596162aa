import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { startApiServer } from '../../dev/backend/apiServer';
import { dropDatabase, getTemporaryDatabaseUrl, prepareDatabase } from '../../dev/backend/database';
import { startMailServer } from '../../dev/backend/mailServer';
import { getFreePort, stopProcess } from '../../dev/backend/processes';
import { spawnExpo } from '../../dev/expoCli';
import { drawScaleTicketPhoto } from '../../dev/seed/scaleTicketPhoto';
import { APP_ORIGIN, publishEnvironment } from './environment';

async function exportWebBundle({ apiPort, bundleDirectory, exportArgs }) {
  const args = ['--platform', 'web', ...exportArgs, '--output-dir', bundleDirectory];
  const expoProcess = spawnExpo('export', args, {
    apiPort,
    // Otherwise the CLI downloads its desktop debugger.
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(expoProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}.`);
  }
}

async function startEnvironment({ outputDirectory, addCleanup, exportArgs, appApiPort }) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'haulslip-e2e-'));
  addCleanup(() => fs.rmSync(directory, { recursive: true }));

  const databaseUrl = getTemporaryDatabaseUrl();
  await prepareDatabase(databaseUrl);
  addCleanup(() => dropDatabase(databaseUrl));

  const mailLogPath = path.join(directory, 'mail.jsonl');
  fs.writeFileSync(mailLogPath, '');
  const mailServer = await startMailServer((mail) =>
    fs.appendFileSync(mailLogPath, `${JSON.stringify(mail)}\n`),
  );
  addCleanup(mailServer.stop);

  const settings = {
    ...mailServer.settings,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: path.join(directory, 'media'),
    CORS_ORIGINS: APP_ORIGIN,
    BCRYPT_ROUNDS: '4',
    MAIL_INTERVAL_SECONDS: '0.5',
  };
  const apiPort = await getFreePort();
  fs.mkdirSync(outputDirectory, { recursive: true });
  const output = fs.openSync(path.join(outputDirectory, 'server.log'), 'w');
  const { apiBaseUrl, childProcess } = await startApiServer({ settings, port: apiPort, output });
  addCleanup(() => stopProcess(childProcess));

  const cameraImagePath = path.join(directory, 'camera.mjpeg');
  fs.writeFileSync(cameraImagePath, await drawScaleTicketPhoto());
  const bundleDirectory = path.join(directory, 'web');
  await exportWebBundle({ apiPort: appApiPort ?? apiPort, bundleDirectory, exportArgs });

  publishEnvironment({ apiBaseUrl, settings, bundleDirectory, cameraImagePath, mailLogPath });
}

/**
 * Starts the real server on a temporary database and builds the app. Returns the teardown.
 * `exportArgs` go to `expo export`. With `appApiPort`, the app calls that port instead of the API's.
 */
export async function setUpEnvironment(config, { exportArgs, appApiPort }) {
  const cleanups = [];

  async function tearDownEnvironment() {
    for (const runCleanup of cleanups) {
      await runCleanup();
    }
  }

  try {
    await startEnvironment({
      outputDirectory: config.projects[0].outputDir,
      addCleanup: (runCleanup) => cleanups.unshift(runCleanup),
      exportArgs,
      appApiPort,
    });
  } catch (error) {
    await tearDownEnvironment();
    throw error;
  }
  return tearDownEnvironment;
}

/** A development bundle, because only that prints React's warnings. */
export default function setUpTests(config) {
  return setUpEnvironment(config, { exportArgs: ['--dev', '--no-minify'] });
}
