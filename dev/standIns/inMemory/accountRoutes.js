import { randomUUID } from 'node:crypto';

import { HttpError } from './database';

const RESET_CODE = '482913';

function getInactiveCode({ company }, driver) {
  return (!driver.active && 'account_disabled') || (!company.active && 'company_inactive');
}

export function issueToken(database, driverId) {
  const token = `token-${randomUUID()}`;
  database.tokens.set(token, driverId);
  return token;
}

export function authenticate(database, token) {
  const driver = database.drivers.get(database.tokens.get(token));
  const errorCode = driver ? getInactiveCode(database, driver) : 'invalid_token';
  if (errorCode) {
    throw new HttpError(401, errorCode);
  }
  return driver;
}

function findDriver({ company, drivers }, { companyCode, username }) {
  const name = username.trim().toLowerCase();
  return [...drivers.values()].find(
    (driver) =>
      companyCode.trim().toUpperCase() === company.code &&
      [driver.username, driver.email].includes(name),
  );
}

function getProfile(database, { driver }) {
  return { driver, company: database.company, serverTime: database.getNow() };
}

export const PUBLIC_ROUTES = {
  'GET /ready': () => undefined,

  'POST /auth/login': (database, { body }) => {
    const driver = findDriver(database, body);
    if (!driver || database.passwords.get(driver.id) !== body.password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    if (getInactiveCode(database, driver)) {
      throw new HttpError(403, getInactiveCode(database, driver));
    }
    return { token: issueToken(database, driver.id), ...getProfile(database, { driver }) };
  },

  'POST /auth/password-reset': (database, { body }) => {
    if (!database.isMailConfigured) {
      throw new HttpError(503, 'mail_unavailable');
    }
    database.resetCodes.set(findDriver(database, body)?.id, RESET_CODE);
  },

  'POST /auth/password-reset/confirm': (database, { body }) => {
    const driver = findDriver(database, body);
    if (!driver || database.resetCodes.get(driver.id) !== body.code) {
      throw new HttpError(422, 'invalid_reset_code');
    }
    database.passwords.set(driver.id, body.newPassword);
  },
};

export const ACCOUNT_ROUTES = {
  'GET /me': getProfile,

  'POST /auth/refresh': (database, { driver }) => ({ token: issueToken(database, driver.id) }),

  'POST /auth/logout': (database, { token }) => {
    database.tokens.delete(token);
  },

  'POST /auth/password': (database, { driver, body }) => {
    if (database.passwords.get(driver.id) !== body.currentPassword) {
      throw new HttpError(422, 'incorrect_password');
    }
    database.passwords.set(driver.id, body.newPassword);
  },

  'POST /devices': (database, { driver, body }) => {
    database.devices.push({ driverId: driver.id, ...body });
  },
};
