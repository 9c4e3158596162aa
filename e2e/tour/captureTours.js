import { createTextPattern } from './tourContext';

export async function tourCameraStates({ app, text, company, device, page, visit }) {
  const { camera, next, photos } = text.capture;
  await app.signIn(await company.addDriver());
  await app.openTab('newTicket');
  await app.pressShutter(5);
  await visit('camera-full', app.getText(createTextPattern(camera.photoLimitReached)));
  await app.pressButton(camera.turnTorchOn);
  await visit('camera-torch', app.getButton(camera.turnTorchOff));
  await app.pressButton(next);
  const removeButton = app.getButton(createTextPattern(photos.remove)).first();
  await visit('form-five-photos', removeButton);
  await removeButton.click();
  await visit('form-remove-photo', app.getHeading(photos.removeTitle));
  await app.pressButton(photos.removeCancel);

  await app.pressButton(text.common.close);
  await visit('form-discard', app.getHeading(text.capture.discard.title));
  await app.pressButton(text.capture.discard.confirm);

  await page.context().clearPermissions();
  await page.context().grantPermissions(['local-network-access']);
  await device.denyNotifications();
  await device.launchApp();
  await app.openTab('settings');
  await visit('settings-notifications-denied', app.getText(text.settings.device.deniedNote));
  await app.openTab('newTicket');
  await visit('camera-denied', app.getHeading(camera.deniedTitle));
}

export async function tourFormStates({ app, text, device, page, visit }) {
  const { digital, errors, fields, load, notices, submit, weights } = text.capture;
  await app.signInToWorkday();
  await app.openTab('newTicket');
  await app.pressButton(text.capture.next);
  await visit('form-unscheduled', app.getButton(createTextPattern(weights.lastTare)));
  await visit('form-suggestions', app.getInput(fields.note));
  await app.pressButton(submit);
  await visit('form-required-errors', app.getAlert(errors.photoRequired));
  await app.fillTicketForm({ gross: '30', tare: '40', ticketNumber: '44 82' });
  await visit('form-value-errors', app.getAlert(createTextPattern(errors.exceedsGross)));
  await app.fillTicketForm({ gross: '72,460', tare: '13.65', ticketNumber: '448251' });
  await visit('form-pounds-question', app.getAlert(weights.grossQuestion));
  await app.fillTicketForm({ gross: '61', ticketNumber: '447655' });
  await visit('form-warnings', app.getAlert(notices.duplicateTitle));
  await app.fillTicketForm({ gross: '36.23', ticketNumber: '448251' });
  await app.pressButton(new RegExp(load.attach));
  await visit('form-load-sheet', app.getHeading(load.sheetTitle));
  await app.pressButton(text.common.cancel);

  await device.launchApp();
  const draftNotice = app.getButton(new RegExp(text.loads.notices.unfinishedTicket));
  await visit('loads-unfinished-ticket', draftNotice);
  await draftNotice.click();
  await visit('form-restored', app.getText(notices.restored));

  await page.getByRole('switch').click();
  await app.pressButton(submit);
  await visit('form-digital', app.getAlert(errors.signatureRequired));
  await page.getByRole('checkbox', { name: digital.confirmation }).click();
  await app.fillTicketForm({ signatureName: 'Marisol Ortega' });
  await app.submitTicketForm();
  await app.openTicket('448251');
  await visit('ticket-digital', app.getText(text.tickets.notice.submittedTitle));
  await app.closeDetail();

  await app.openTicket('447902');
  await app.pressButton(text.tickets.action.correct);
  await visit('form-correction', app.getButton(createTextPattern(text.capture.photos.remove)));
  await app.submitTicketForm();
  await visit('ticket-corrected', app.getText(text.tickets.detail.correctedBy));
}
