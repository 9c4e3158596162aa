import { toJpeg } from '../../../dev/standIns/inMemory/ticketRoutes';
import { launchEnvironment, launchOffline, MINUTE_MS, SECOND_MS } from '../../../test/environment';
import { getTicketTotals } from '../../domain/history';
import {
  closeDraft,
  discardDraft,
  openDraft,
  removeDraftPhoto,
  submitDraft,
} from '../drafts/commands';
import { selectDraft } from '../drafts/selectors';
import { selectTickets } from '../tickets/selectors';
import { selectToast } from '../toast/slice';
import { deleteTicket, discardChanges, sendAsCorrection } from './commands';

const POST_PHOTO = 'POST /tickets/:id/photos';

async function launchWithOfflineTicket(fields) {
  const environment = await launchOffline();
  return { ...environment, ticketId: await environment.queueTicket(fields) };
}

/** The server has the complete ticket, and the device does not know. */
async function launchWithLostFinalResponse() {
  const environment = await launchEnvironment();
  environment.backend.injectFault({ route: POST_PHOTO, type: 'dropResponse', count: 1 });
  return { ...environment, ticketId: await environment.queueTicket({ netTons: 22 }) };
}

test('dispatch gets the edited fields', async () => {
  const { backend, editTicket, setOnline, ticketId } = await launchWithOfflineTicket();

  await editTicket(ticketId, { netTons: 21.5 });
  await setOnline(true);

  expect(backend.getTickets()).toMatchObject([{ netTons: 21.5, revision: 2 }]);
});

test('no upload starts until the edit ends', async () => {
  const { backend, dispatch, setOnline, advanceTime, ticketId } = await launchWithOfflineTicket();
  await dispatch(openDraft({ editTicketId: ticketId }));

  await setOnline(true);
  await advanceTime(20 * MINUTE_MS);
  expect(backend.getRequests('POST /tickets')).toEqual([]);
  await dispatch(closeDraft({ ticketId }));

  expect(backend.getTickets()).toHaveLength(1);
});

test('a discarded edit keeps the photo that it had removed', async () => {
  const { backend, dispatch, setOnline, getTicket, ticketId } = await launchWithOfflineTicket();
  await dispatch(openDraft({ editTicketId: ticketId }));
  await dispatch(removeDraftPhoto({ ticketId, photoKey: getTicket(ticketId).photoKeys[0] }));

  await dispatch(discardDraft({ ticketId }));
  await setOnline(true);

  expect(backend.getTickets().map(backend.getPhotos)).toEqual([[toJpeg('photo-1')]]);
});

test('an edit that a kill interrupted holds the ticket and asks the driver', async () => {
  const { device, fillDraft, launch, getTicket, ticketId } = await launchWithOfflineTicket();
  await fillDraft({ editTicketId: ticketId }, { netTons: 21.5 });
  device.setOnline(true);

  await launch();

  expect(getTicket(ticketId)).toMatchObject({ status: 'queued', question: 'unfinished_edit' });
});

test('the edit is kept when the reply for revision 1 arrives after revision 2', async () => {
  const { backend, queueTicket, editTicket, advanceTime, getTicket } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'delayResponse', delayMs: MINUTE_MS });
  const ticketId = await queueTicket({ netTons: 22 });

  await editTicket(ticketId, { netTons: 21.5 });
  await advanceTime(MINUTE_MS);

  expect(getTicket(ticketId)).toMatchObject({ isLocal: true, netTons: 21.5 });
});

test('a submitted ticket cannot be opened for editing', async () => {
  const { queueTicket, dispatch } = await launchEnvironment();
  const editTicketId = await queueTicket();

  expect(await dispatch(openDraft({ editTicketId }))).toEqual({ errorCode: 'ticket_not_editable' });
});

describe('after the final response was lost', () => {
  test('an edit asks the driver to choose', async () => {
    const { editTicket, getTicket, ticketId } = await launchWithLostFinalResponse();

    await editTicket(ticketId, { netTons: 21.5 });

    expect(getTicket(ticketId)).toMatchObject({
      netTons: 21.5,
      question: 'ticket_already_submitted',
    });
  });

  test('an edit without a change asks nothing', async () => {
    const { editTicket, getTicket, ticketId } = await launchWithLostFinalResponse();

    await editTicket(ticketId, {});

    expect(getTicket(ticketId).status).toBe('submitted');
  });

  test('"Send as correction" delivers the edit with the photos', async () => {
    const { backend, editTicket, dispatch, ticketId } = await launchWithLostFinalResponse();
    await editTicket(ticketId, { netTons: 21.5 });

    await dispatch(sendAsCorrection({ ticketId }));

    const [, correction] = backend.getTickets();
    expect(correction).toMatchObject({ correctsTicketId: ticketId, netTons: 21.5 });
    expect(backend.getPhotos(correction)).toEqual([toJpeg('photo-1')]);
  });

  test('a kill during "Send as correction" sends one correction and asks no more', async () => {
    const { backend, device, editTicket, dispatch, launch, getTicket, ticketId } =
      await launchWithLostFinalResponse();
    await editTicket(ticketId, { netTons: 21.5 });
    const matches = (key) => key.includes('/queue/');
    device.injectFault({ operation: 'keyValueStorage.setItem', matches, type: 'killAfter' });

    await dispatch(sendAsCorrection({ ticketId }));
    device.clearFaults();
    await launch();

    expect(backend.getTickets()).toHaveLength(2);
    expect(getTicket(ticketId).isLocal).toBeUndefined();
  });

  test('"Discard changes" leaves the version that dispatch has', async () => {
    const { editTicket, dispatch, getTicket, ticketId } = await launchWithLostFinalResponse();
    await editTicket(ticketId, { netTons: 21.5 });

    await dispatch(discardChanges({ ticketId }));

    expect(getTicket(ticketId)).toMatchObject({ status: 'submitted', netTons: 22 });
  });

  test('a deleted ticket returns as Submitted, and the driver is told', async () => {
    const { dispatch, getTicket, select, ticketId } = await launchWithLostFinalResponse();

    await dispatch(deleteTicket({ ticketId }));

    expect(getTicket(ticketId).status).toBe('submitted');
    expect(select(selectToast).textKey).toBe('sync.deletionRefused');
  });
});

test('a deleted ticket and its photos are gone at once, also offline', async () => {
  const { device, dispatch, select, ticketId } = await launchWithOfflineTicket();

  await dispatch(deleteTicket({ ticketId }));

  expect(select(selectTickets)).toEqual([]);
  expect(device.photoFiles.size).toBe(0);
});

test('a half-uploaded ticket that is deleted and captured again raises no question', async () => {
  const { backend, queueTicket, dispatch, setOnline, getTicket } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'fail', count: 1 });
  const deletedId = await queueTicket({ ticketNumber: 'T-100' });
  await setOnline(false);
  await dispatch(deleteTicket({ ticketId: deletedId }));
  const ticketId = await queueTicket({ ticketNumber: 'T-100' });

  await setOnline(true);

  expect(getTicket(ticketId).status).toBe('submitted');
});

test('a recaptured ticket waits for a deletion that failed, and raises no question', async () => {
  const { backend, queueTicket, dispatch, advanceTime, getTicket } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'fail', count: 1 });
  backend.injectFault({ route: 'DELETE /tickets/:id', type: 'disconnect', count: 1 });
  await dispatch(deleteTicket({ ticketId: await queueTicket({ ticketNumber: 'T-100' }) }));

  const ticketId = await queueTicket({ ticketNumber: 'T-100' });
  await advanceTime(MINUTE_MS);

  expect(getTicket(ticketId).status).toBe('submitted');
});

describe('a correction', () => {
  async function launchWithOriginal(status) {
    const environment = await launchEnvironment();
    const original = await environment.perform(() =>
      environment.backend.addTicket({ status, netTons: 22, capturedAt: '2027-01-08T21:12:00Z' }),
    );
    return { ...environment, original };
  }

  test('keeps the capture time and sends the photos under new keys', async () => {
    const { backend, fillDraft, dispatch, original } = await launchWithOriginal('rejected');

    const ticketId = await fillDraft({ correctsTicketId: original.id }, { netTons: 21.5 });
    await dispatch(submitDraft({ ticketId }));

    const [, correction] = backend.getTickets();
    expect(correction.capturedAt).toBe(original.capturedAt);
    expect(correction.photoKeys).not.toEqual(original.photoKeys);
    expect(backend.getPhotos(correction)).toEqual(backend.getPhotos(original));
  });

  test('asks for a new photo when it is opened offline', async () => {
    const { setOnline, fillDraft, select, original } = await launchWithOriginal('rejected');
    await setOnline(false);

    const ticketId = await fillDraft({ correctsTicketId: original.id }, {});

    expect(select(selectDraft, ticketId)).toMatchObject({
      photoKeys: [],
      photoDownloadStatus: 'failed',
    });
  });

  test('replaces its original in the totals while it is still queued', async () => {
    const { setOnline, queueTicket, select, original } = await launchWithOriginal('approved');
    await setOnline(false);

    await queueTicket({ correctsTicketId: original.id, netTons: 21.5 });

    expect(getTicketTotals(select(selectTickets))).toEqual({ ticketCount: 1, netTons: 21.5 });
  });

  test('replaces its original in the totals before the sync that follows its upload', async () => {
    const { backend, queueTicket, select, original } = await launchWithOriginal('approved');
    backend.injectFault({ route: 'GET /tickets', type: 'disconnect' });

    await queueTicket({ correctsTicketId: original.id, netTons: 21.5 });

    expect(getTicketTotals(select(selectTickets))).toEqual({ ticketCount: 1, netTons: 21.5 });
  });

  test('leaves no photo behind when it is closed during the download', async () => {
    const { backend, device, dispatch, advanceTime, original } =
      await launchWithOriginal('rejected');
    const route = 'GET /tickets/:id/photos/:id';
    backend.injectFault({ route, type: 'delayResponse', delayMs: SECOND_MS });
    const { value } = await dispatch(openDraft({ correctsTicketId: original.id }));

    await dispatch(closeDraft(value));
    await advanceTime(SECOND_MS);

    expect(device.photoFiles.size).toBe(0);
  });
});
