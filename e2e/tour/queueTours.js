import { createTextPattern } from './tourContext';

async function captureDigitalTicket({ app, text, page }, values) {
  await app.openTab('newTicket');
  await app.pressButton(text.capture.digital.label);
  await page.getByRole('checkbox').click();
  await app.fillTicketForm({ signatureName: 'Marisol Ortega', ...values });
  await app.submitTicketForm();
}

export async function tourQueueStates(context) {
  const { app, text, company, device, visit } = context;
  const { action, confirm, notice, photo } = text.tickets;
  device.expectRequestFailure(/status of (409|422)/);
  await app.signInToWorkday();
  await app.openTab('history');
  await app.expectTicketStatus('448213', 'submitted');

  await device.goOffline();
  await company.dispatch.updateCompany({ digitalTicketsEnabled: false });
  await captureDigitalTicket(context, { ticketNumber: '448230', net: '22.94' });
  await app.captureUnscheduledTicket({ ticketNumber: '447655', net: '21.25' });
  await app.captureUnscheduledTicket({ ticketNumber: '448251', net: '21.9', photoCount: 2 });
  await visit('history-offline', app.getText(text.tickets.history.offline));
  await app.openTicket('448190');
  await visit('ticket-photo-offline', app.getText(photo.unavailableOffline));
  await app.closeDetail();
  await app.openTicket('448251');
  await visit('ticket-queued', app.getText(notice.queuedOffline));
  await app.pressButton(action.delete);
  await visit('ticket-delete', app.getHeading(confirm.deleteTitle));
  await app.pressButton(text.common.cancel);

  const uploadStarted = device.stallNextPost('/tickets/*/photos');
  await device.goOnline();
  await uploadStarted;
  await visit('ticket-uploading', app.getText(notice.uploadingTitle));
  await app.closeDetail();
  await visit('history-uploading', app.getTicketRows('448251'));

  await app.openTicket('448230');
  await visit('ticket-failed', app.getText(notice.failedTitle));
  await app.closeDetail();
  await app.getTicketRows('447655').first().click();
  await visit('ticket-duplicate', app.getButton(action.sendAnyway));
  await app.closeDetail();

  await app.openTab('loads');
  const { ticketsNeedAction } = text.loads.notices;
  await visit('loads-ticket-notice', app.getText(createTextPattern(ticketsNeedAction.other)));
  await app.openTab('settings');
  const { needsAction } = text.settings.sync;
  await visit('settings-failed', app.getText(createTextPattern(needsAction.other)));
}

/** The server stores a ticket, its response is lost, and the driver then edits it. */
export async function tourEditConflict(context) {
  const { app, text, apiBaseUrl, company, device, page, visit } = context;
  const { action, notice } = text.tickets;
  device.expectRequestFailure(/status of 409/);
  await company.dispatch.updateCompany({ digitalTicketsEnabled: true });
  // A sync would tell the app that the server has the ticket.
  await page.route(`${apiBaseUrl}/tickets?since=*`, (route) =>
    route.fulfill({
      json: { items: [], syncCursor: new URL(route.request().url()).searchParams.get('since') },
    }),
  );
  await app.signIn(await company.addDriver());
  const responseDropped = device.dropNextPostResponse('/tickets');
  await captureDigitalTicket(context, { ticketNumber: '448251', net: '21.9' });
  await responseDropped;
  await app.openTicket('448251');
  await visit('ticket-next-retry', app.getText(createTextPattern(notice.queuedRetry)));

  await app.pressButton(action.edit);
  await app.fillTicketForm({ net: '22.9' });
  await visit('form-edit', app.getHeading(text.capture.editTitle));
  await device.launchApp();
  await app.openTicket('448251');
  await visit('ticket-unfinished-edit', app.getButton(action.finishEdit));

  await app.pressButton(action.finishEdit);
  await app.pressButton(text.capture.submit);
  await visit('ticket-conflict', app.getButton(action.sendAsCorrection));
}
