import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { promisify } from 'node:util';

import { createDispatchClient, createDriverClient } from '../../dev/backend/apiClients';
import { runServerCommand } from '../../dev/backend/apiServer';
import { COMPANY, DRIVERS, PASSWORD, STONE_JOB } from '../../dev/seed/seedData';

const DISPATCHER_PATH = require.resolve('../../dev/dispatcher/cli');

/** Creates an empty company on the real server, with the actions of its dispatcher. */
export async function createCompany({ apiBaseUrl, settings, cameraImagePath, mailLogPath }) {
  const companyCode = `RED${randomBytes(3).toString('hex').toUpperCase()}`;
  const { apiKey } = await runServerCommand(
    ['create-company', '--code', companyCode, '--name', COMPANY.name],
    settings,
  );
  const dispatch = createDispatchClient({ apiBaseUrl, apiKey });

  /** Resolves to the API's Driver, with the companyCode and password that sign it in. */
  async function addDriver(fields = DRIVERS.withLoads) {
    const email = `${fields.username}@${companyCode.toLowerCase()}.example.com`;
    const driver = await dispatch.createDriver({ ...fields, email, password: PASSWORD });
    return { ...driver, companyCode, password: PASSWORD };
  }

  function assignLoad(driver, fields) {
    return dispatch.createLoad({
      ...STONE_JOB,
      loadNumber: 'L-2041',
      driverId: driver.id,
      scheduledAt: new Date(),
      ...fields,
    });
  }

  /** Submits a one-photo ticket as `driver`, through the API instead of the app. */
  async function addTicket(driver, fields) {
    const driverClient = await createDriverClient({ apiBaseUrl, ...driver });
    return driverClient.submitTicket({ photos: [fs.readFileSync(cameraImagePath)], ...fields });
  }

  /** Runs `npm run dispatcher -- <args> --json` for this company and parses its output. */
  async function runDispatcher(...args) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [DISPATCHER_PATH, ...args, '--json'],
      { env: { ...process.env, DISPATCH_API_URL: apiBaseUrl, DISPATCH_API_KEY: apiKey } },
    );
    return JSON.parse(stdout);
  }

  /** Returns the { to, subject, text } of each mail that `driver` has received so far. */
  function listMail(driver) {
    const lines = fs.readFileSync(mailLogPath, 'utf8').split('\n').slice(0, -1);
    return lines.map((line) => JSON.parse(line)).filter((mail) => mail.to === driver.email);
  }

  return { companyCode, dispatch, addDriver, assignLoad, addTicket, runDispatcher, listMail };
}
