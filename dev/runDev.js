// `npm run dev`: the database, a mail server that prints, the API and Expo.
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');

const { expo: appConfig } = require('../app.json');
const { createDispatchClient } = require('./backend/apiClients');
const { runServerCommand, startApiServer } = require('./backend/apiServer');
const { getDatabaseUrl, prepareDatabase } = require('./backend/database');
const { DATA_DIRECTORY, readDevState, writeDevState } = require('./backend/devState');
const { startMailServer } = require('./backend/mailServer');
const { getFreePort, stopProcess, waitForServer } = require('./backend/processes');
const { spawnExpo } = require('./expoCli');
const { COMPANY, DRIVERS, PASSWORD } = require('./seed/seedData');
const { seedWorkday } = require('./seed/seedWorkday');

const LOG_PATH = path.join(DATA_DIRECTORY, 'server.log');
const childProcesses = [];

async function readPort(variableName, defaultPort) {
  const port = Number(process.env[variableName] || defaultPort);
  try {
    return await getFreePort(port);
  } catch (error) {
    throw new Error(`Cannot listen on port ${port} (${error.code}). Set ${variableName}.`);
  }
}

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text.trimEnd().replace(/^/gm, '  | ')}\n`);
}

/** The server stores only a key's hash, so the key of an existing company must be replaced. */
async function issueApiKey(settings) {
  const codeArgs = ['--code', COMPANY.code];
  try {
    return await runServerCommand(
      ['create-company', ...codeArgs, '--name', COMPANY.name],
      settings,
    );
  } catch (error) {
    if (!error.message.includes('already exists')) {
      throw error;
    }
    return runServerCommand(['rotate-api-key', ...codeArgs], settings);
  }
}

async function startBackend({ apiPort, previewPort }) {
  const databaseUrl = getDatabaseUrl();
  await prepareDatabase(databaseUrl);

  const jwtSecret = readDevState().jwtSecret ?? randomBytes(32).toString('hex');
  const settings = {
    JWT_SECRET: jwtSecret,
    MEDIA_DIR: path.join(DATA_DIRECTORY, 'media'),
    CORS_ORIGINS: `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`,
    ...(process.env.SMTP_HOST ? {} : (await startMailServer(printMail)).settings),
    ...process.env,
    DATABASE_URL: databaseUrl,
  };
  fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
  const { apiBaseUrl, childProcess } = await startApiServer({
    settings,
    port: apiPort,
    // All interfaces, so that a phone on the same network can connect.
    uvicornArgs: ['--host', '0.0.0.0'],
    output: fs.openSync(LOG_PATH, 'w'),
  }).catch((error) => {
    throw new Error(`${error.message}\n${fs.readFileSync(LOG_PATH, 'utf8')}`);
  });
  childProcesses.push(childProcess);

  const { apiKey } = await issueApiKey(settings);
  writeDevState({ jwtSecret, apiBaseUrl, apiKey });
  const dispatch = createDispatchClient({ apiBaseUrl, apiKey });
  if ((await dispatch.listDrivers()).length === 0) {
    await seedWorkday({ apiBaseUrl, companyCode: COMPANY.code, dispatch });
  }
}

async function startExpo({ apiPort, previewPort }) {
  const args = ['--dev-client', '--scheme', `exp+${appConfig.slug}`, '--port', previewPort];
  const childProcess = spawnExpo('start', args, { apiPort });
  childProcesses.push(childProcess);
  await waitForServer(childProcess, `http://localhost:${previewPort}/status`);
}

function printSummary({ apiPort, previewPort }) {
  console.log(`
Preview      http://localhost:${previewPort}
Phone        scan the QR code with a development build (docs/phone-build.md)
API          http://localhost:${apiPort}, log in ${path.relative('.', LOG_PATH)}
Test logins  company code ${COMPANY.code}, password ${PASSWORD}
             ${DRIVERS.withLoads.username} (a day of work), ${DRIVERS.withoutLoads.username} (no loads)
Dispatch     npm run dispatcher
Mail is printed here. Ctrl-C stops everything.
`);
}

async function stopAndExit(exitCode) {
  await Promise.all(childProcesses.map(stopProcess));
  process.exit(exitCode);
}

async function runDev() {
  const ports = {
    apiPort: await readPort('API_PORT', 8000),
    previewPort: await readPort('PREVIEW_PORT', 8081),
  };
  await startBackend(ports);
  await startExpo(ports);
  printSummary(ports);

  // In a terminal, Expo reads Ctrl-C as a key and exits without a signal to this process.
  const [exitCode] = await Promise.race(childProcesses.map((child) => once(child, 'exit')));
  await stopAndExit(exitCode ?? 0);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAndExit(0));
}

runDev().catch((error) => {
  console.error(error.message);
  return stopAndExit(1);
});
