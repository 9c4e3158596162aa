import { parseRecord, serializeRecord } from './recordFormat';

const SESSION_KEY = 'haulslip.session';

function isValidSession({ token, driver, company }) {
  return Boolean(token && driver?.id && company?.id);
}

/** The profile is stored with the token, so that an offline launch does not depend on the cache. */
export function createCredentialStorage(secureStorage) {
  return {
    readSession: async () => parseRecord(await secureStorage.getItem(SESSION_KEY), isValidSession),
    writeSession: (session) => secureStorage.setItem(SESSION_KEY, serializeRecord(session)),
    removeSession: () => secureStorage.removeItem(SESSION_KEY),
  };
}
