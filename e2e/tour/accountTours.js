import { createTextPattern } from './tourContext';

/** The signed-out screens. */
export async function tourAccountScreens({ app, text, company, visit }) {
  const { fields, reset, signIn, validation } = text.auth;
  const driver = await company.addDriver();
  await visit('sign-in', app.getHeading(text.common.appName));
  await app.pressButton(signIn.title);
  await visit('sign-in-field-errors', app.getAlert(validation.passwordRequired));

  await app.getInput(fields.companyCode).fill(driver.companyCode);
  await app.getInput(fields.username).fill(driver.username);
  await app.pressButton(signIn.forgotPassword);
  await visit('reset-request', app.getButton(reset.sendCode));
  await app.pressButton(reset.sendCode);
  await visit('reset-code', app.getHeading(reset.codeTitle));
}

export async function tourSessionStates({ app, text, company, device, visit }) {
  const { auth, errors, settings } = text;
  const driver = await company.addDriver();
  device.expectRequestFailure(/status of 4\d\d/);
  await app.submitSignIn({ ...driver, password: 'wrong-password' });
  await visit('sign-in-refused', app.getAlert(errors.invalidCredentials));

  await app.pressButton(auth.signIn.forgotPassword);
  await app.pressButton(auth.reset.sendCode);
  await app.getInput(auth.fields.code).fill('12');
  await app.pressButton(auth.savePassword);
  await visit('reset-code-errors', app.getAlert(createTextPattern(auth.validation.codeInvalid)));

  await device.goOffline();
  await device.launchApp();
  await app.submitSignIn(driver);
  await visit('sign-in-offline', app.getAlert(auth.signIn.connectionNeeded));

  await device.goOnline();
  await device.launchApp();
  const signInStarted = device.stallNextPost('/auth/login');
  await app.submitSignIn(driver);
  await signInStarted;
  await visit('sign-in-busy', app.getText(auth.signIn.busy));

  await device.launchApp();
  await app.signIn(driver);
  await app.openTab('settings');
  await app.pressButton(new RegExp(settings.device.changePassword));
  await app.getInput(auth.fields.currentPassword).fill('wrong-password');
  await app.getInput(auth.fields.newPassword).fill('limestone-57');
  await app.pressButton(auth.savePassword);
  await visit('change-password-refused', app.getAlert(errors.incorrectPassword));
  await app.pressButton(text.common.back);

  await app.pressButton(settings.signOut.action);
  await visit('sign-out', app.getHeading(settings.signOut.title));
  await app.pressButton(text.common.cancel);

  await device.goOffline();
  await app.captureUnscheduledTicket({ ticketNumber: '448251' });
  await visit('settings-queued-offline', app.getText(settings.sync.offline));
  await app.pressButton(settings.signOut.action);
  await visit('sign-out-queued', app.getButton(settings.signOut.keep));
  await app.pressButton(settings.signOut.discard);
  await visit('sign-out-discard', app.getButton(settings.signOut.confirmDiscard));
  await app.pressButton(text.common.cancel);

  await company.dispatch.updateDriver(driver.id, { active: false });
  await device.goOnline();
  await visit('session-ended', app.getAlert(errors.accountDisabled));
}
