import { createTextPattern } from './tourContext';

/** Every signed-in screen, with the seeded day of work. */
export async function tourWorkday({ app, text, device, page, visit }) {
  await app.signInToWorkday();
  await visit('loads', app.getButton(createTextPattern(text.loads.list.unreadNotifications.other)));

  await app.openLoad('L-2041');
  await visit('load-detail', app.getText(createTextPattern(text.loads.route.estimate)));
  await app.pressButton(text.loads.navigate.title);
  await visit('navigate-sheet', app.getText(text.loads.navigate.toPickup));
  await app.pressButton(text.common.cancel);

  await app.pressButton(text.loads.detail.captureTicket);
  await app.pressShutter(1);
  await visit('camera', app.getButton(text.capture.next));
  await app.pressButton(text.capture.next);
  await app.fillTicketForm({ gross: '72460', tare: '27300', ticketNumber: '448251' });
  await visit('ticket-form', app.getInput(text.capture.fields.ticketNumber));
  await device.goOffline();
  await app.submitTicketForm();
  await app.closeDetail();

  await device.launchApp();
  await visit('loads-offline', app.getText(text.loads.notices.savedLoads));
  await device.goOnline();

  await app.openTab('history');
  await app.expectTicketStatus('448251', 'submitted');
  await visit('history', app.getTicketRows('448251'));
  await app.openTicket('447902');
  await visit('ticket-rejected', app.getText(text.tickets.notice.rejectedTitle));
  await app.getButton(createTextPattern(text.tickets.photo.enlarge)).first().click();
  await visit('photo-viewer', page.getByRole('dialog'));
  await app.pressButton(text.tickets.photo.close);
  await app.closeDetail();

  await app.openNotifications();
  await visit('notifications', app.getText('Gate change'));
  await app.pressButton(text.common.back);

  await app.openTab('settings');
  await visit('settings', app.getText(text.settings.sync.synced));
  await app.pressButton(new RegExp(text.settings.device.changePassword));
  await visit('change-password', app.getInput(text.auth.fields.currentPassword));
}
