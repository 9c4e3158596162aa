export const auth = {
  savePassword: 'Save password',
  fields: {
    companyCode: 'Company code',
    username: 'Username or e-mail',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint: 'At least %{minLength} characters.',
    code: 'Code',
  },
  validation: {
    companyCodeRequired: 'Enter your company code.',
    usernameRequired: 'Enter your username or e-mail.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least %{minLength} characters.',
    passwordTooLong: 'That password is too long. Use a shorter one.',
    codeInvalid: 'Enter the %{codeLength} digits from the e-mail.',
  },
  signIn: {
    title: 'Sign In',
    tagline: 'Loads and tickets, even with no signal.',
    forgotPassword: 'Forgot password?',
    noAccount: 'No account? Your company issues one.',
    busy: 'Signing in…',
    connectionNeeded: 'Connection needed to sign in',
    ticketsKept: {
      one: '%{count} ticket is kept on this device. It will be sent when you sign in again.',
      other: '%{count} tickets are kept on this device. They will be sent when you sign in again.',
    },
  },
  reset: {
    title: 'Reset password',
    requestDescription:
      'We will e-mail you a code. If your account has no e-mail address, ask your dispatcher for a new password.',
    sendCode: 'Send code',
    codeTitle: 'Check your e-mail',
    codeDescription:
      'If the account %{username} has an e-mail address, a %{codeLength}-digit code is on its way. It works for 15 minutes.',
    resendCode: 'Send another code',
    codeRequested: 'New code requested',
    done: 'Password changed. Sign in with the new one.',
  },
  change: {
    title: 'Change password',
    description: 'You stay signed in here. Your other devices will be signed out.',
    done: 'Password changed',
  },
};
