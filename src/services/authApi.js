/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const PROFILE_KEYS = ['driver', 'company', 'serverTime'];

export function createAuthApi({ sendRequest }) {
  function sendPost(context, url, data, responseKeys) {
    return sendRequest(context, { method: 'post', url, data, responseKeys });
  }

  return {
    /** @returns {Promise<Schemas['LoginResponse']>} */
    logIn: (context, { companyCode, username, password }) =>
      sendPost(context, '/auth/login', { companyCode, username, password }, [
        'token',
        ...PROFILE_KEYS,
      ]),

    /** @returns {Promise<Schemas['TokenResponse']>} */
    renewToken: (context) => sendPost(context, '/auth/refresh', undefined, ['token']),

    logOut: (context) => sendPost(context, '/auth/logout'),

    changePassword: (context, { currentPassword, newPassword }) =>
      sendPost(context, '/auth/password', { currentPassword, newPassword }),

    requestPasswordReset: (context, { companyCode, username, language }) =>
      sendPost(context, '/auth/password-reset', { companyCode, username, language }),

    confirmPasswordReset: (context, { companyCode, username, code, newPassword }) =>
      sendPost(context, '/auth/password-reset/confirm', {
        companyCode,
        username,
        code,
        newPassword,
      }),

    /** @returns {Promise<Schemas['Profile']>} */
    getProfile: (context) => sendRequest(context, { url: '/me', responseKeys: PROFILE_KEYS }),
  };
}
