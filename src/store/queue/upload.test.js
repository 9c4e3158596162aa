import { toJpeg } from '../../../dev/standIns/inMemory/ticketRoutes';
import { launchEnvironment, launchOffline, MINUTE_MS, SECOND_MS } from '../../../test/environment';
import { getPhotoFileName } from '../../domain/photoNames';
import { selectLoads } from '../loads/selectors';
import { syncNow } from '../sync/commands';
import { selectToast } from '../toast/slice';
import { confirmDuplicate } from './commands';
import { selectUploadProgress } from './selectors';

const POST_TICKET = 'POST /tickets';
const POST_PHOTO = 'POST /tickets/:id/photos';
const isPhoto = (content) => (request) => request.body.bytes === toJpeg(content);

test('a ticket captured offline is queued, with a toast', async () => {
  const { setOnline, queueTicket, getTicket, select } = await launchEnvironment();
  await setOnline(false);

  const ticketId = await queueTicket();

  expect(getTicket(ticketId).status).toBe('queued');
  expect(select(selectToast).textKey).toBe('sync.queued');
});

test('a queued ticket reaches dispatch with its photos after a restart and a reconnect', async () => {
  const { backend, setOnline, queueTicket, launch } = await launchEnvironment();
  await setOnline(false);
  await queueTicket({ photoCount: 2 });

  await launch();
  await setOnline(true);

  expect(backend.getTickets().map(backend.getPhotos)).toEqual([
    [toJpeg('photo-1'), toJpeg('photo-2')],
  ]);
});

test('a confirmed ticket leaves no record and no photo on the device', async () => {
  const { device, queueTicket } = await launchEnvironment();

  await queueTicket({ photoCount: 2 });

  expect([...device.storedValues.keys()]).toEqual(['persist:cache']);
  expect(device.photoFiles.size).toBe(0);
});

test('tickets upload oldest first', async () => {
  const { backend, setOnline, queueTicket, launch } = await launchEnvironment();
  await setOnline(false);
  for (const ticketNumber of ['T-3', 'T-1', 'T-2']) {
    await queueTicket({ ticketNumber });
  }

  await launch();
  await setOnline(true);

  const sentNumbers = backend.getRequests(POST_TICKET).map(({ body }) => body.ticketNumber);
  expect(sentNumbers).toEqual(['T-3', 'T-1', 'T-2']);
});

test('progress names the photo being sent', async () => {
  const { backend, queueTicket, select } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, matches: isPhoto('photo-2'), type: 'stall' });

  const ticketId = await queueTicket({ photoCount: 3 });

  expect(select(selectUploadProgress, ticketId)).toEqual({
    photoNumber: 2,
    photoCount: 3,
    fraction: 0.5,
  });
});

test('a Wi-Fi login page leaves the ticket queued, with its photos', async () => {
  const { backend, device, queueTicket, getTicket } = await launchEnvironment();
  backend.injectFault({ type: 'loginPage' });

  const ticketId = await queueTicket();

  expect(getTicket(ticketId).status).toBe('queued');
  expect(device.photoFiles.size).toBe(1);
});

test('a Wi-Fi login page leaves the cached loads in place', async () => {
  const { backend, perform, dispatch, select } = await launchEnvironment();
  await perform(() => backend.assignLoad());
  backend.injectFault({ type: 'loginPage' });

  await dispatch(syncNow());

  expect(select(selectLoads)).toHaveLength(1);
});

test('after the response to photo 2 of 3 is lost, only photo 3 is sent', async () => {
  const { backend, queueTicket, advanceTime } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, matches: isPhoto('photo-2'), type: 'dropResponse' });

  await queueTicket({ photoCount: 3 });
  await advanceTime(30 * SECOND_MS);

  const photos = ['photo-1', 'photo-2', 'photo-3'].map(toJpeg);
  expect(backend.getRequests(POST_PHOTO).map(({ body }) => body.bytes)).toEqual(photos);
  expect(backend.getTickets().map(backend.getPhotos)).toEqual([photos]);
});

test('a retry after a lost final response counts as success', async () => {
  const { backend, queueTicket, advanceTime, getTicket } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'dropResponse' });

  const ticketId = await queueTicket();
  await advanceTime(30 * SECOND_MS);

  expect(getTicket(ticketId).status).toBe('submitted');
  expect(backend.getTickets()).toHaveLength(1);
});

test('a reply about another revision does not release the photos', async () => {
  const { backend, device, queueTicket, advanceTime } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'dropResponse' });
  await queueTicket();
  backend.getTickets()[0].revision = 7;

  await advanceTime(30 * SECOND_MS);

  expect(device.photoFiles.size).toBe(1);
});

test('the same picture attached twice submits', async () => {
  const { backend, device, setOnline, queueTicket } = await launchEnvironment();
  await setOnline(false);
  await queueTicket({ photoCount: 2 });
  device.photoFiles.forEach((bytes, name) => device.photoFiles.set(name, toJpeg('same')));

  await setOnline(true);

  expect(backend.getTickets().map(backend.getPhotos)).toEqual([[toJpeg('same'), toJpeg('same')]]);
});

test('a photo that takes 90 s to upload succeeds at the first attempt', async () => {
  const { backend, queueTicket, advanceTime, getTicket } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'delayRequest', delayMs: 90 * SECOND_MS });

  const ticketId = await queueTicket();
  await advanceTime(90 * SECOND_MS);

  expect(getTicket(ticketId).status).toBe('submitted');
  expect(backend.getRequests(POST_TICKET)).toHaveLength(1);
});

test('five slow photos do not make the attempt stale', async () => {
  const { backend, queueTicket, advanceTime } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'delayRequest', delayMs: 3 * MINUTE_MS });

  await queueTicket({ photoCount: 5 });
  await advanceTime(15 * MINUTE_MS);

  expect(backend.getTickets()).toHaveLength(1);
  expect(backend.getRequests(POST_TICKET)).toHaveLength(1);
});

test('a 404 for a photo restarts the upload with the record', async () => {
  const { backend, queueTicket, getTicket } = await launchEnvironment();
  backend.injectFault({
    route: POST_PHOTO,
    type: 'fail',
    status: 404,
    code: 'not_found',
    count: 1,
  });

  const ticketId = await queueTicket();

  expect(getTicket(ticketId).status).toBe('submitted');
  expect(backend.getRequests(POST_TICKET)).toHaveLength(2);
});

test('a ticket for a load that was cancelled meanwhile submits', async () => {
  const { backend, perform, setOnline, queueTicket, getTicket } = await launchEnvironment();
  const load = await perform(() => backend.assignLoad());
  await setOnline(false);
  const ticketId = await queueTicket({ loadId: load.id });
  backend.cancelLoad(load.id);

  await setOnline(true);

  expect(getTicket(ticketId)).toMatchObject({ status: 'submitted', loadId: load.id });
});

describe('when a stored photo file is missing', () => {
  async function launchWithMissingPhoto() {
    const environment = await launchOffline();
    const ticketId = await environment.queueTicket({ photoCount: 2 });
    const { photoKeys } = environment.getTicket(ticketId);
    environment.device.photoFiles.delete(getPhotoFileName(ticketId, photoKeys[1]));
    await environment.setOnline(true);
    return { ...environment, ticketId };
  }

  test('the ticket fails with the reason, and dispatch does not get it', async () => {
    const { backend, getTicket, ticketId } = await launchWithMissingPhoto();

    expect(getTicket(ticketId)).toMatchObject({ status: 'failed', errorCode: 'photo_missing' });
    expect(backend.getTickets()).toEqual([]);
  });

  test('an edit can replace the photo', async () => {
    const { backend, editTicket, ticketId } = await launchWithMissingPhoto();

    await editTicket(ticketId, { photoCount: 1 });

    expect(backend.getTickets().map(backend.getPhotos)).toEqual([
      [toJpeg('photo-1'), toJpeg('photo-3')],
    ]);
  });
});

describe('a possible duplicate', () => {
  async function launchWithDuplicate() {
    const environment = await launchEnvironment();
    environment.backend.addTicket({ ticketNumber: 't-100' });
    return { ...environment, ticketId: await environment.queueTicket({ ticketNumber: 'T-100' }) };
  }

  test('stays queued and is not sent again until the driver answers', async () => {
    const { backend, advanceTime, launch, getTicket, ticketId } = await launchWithDuplicate();

    await launch();
    await advanceTime(30 * MINUTE_MS);

    expect(getTicket(ticketId)).toMatchObject({ status: 'queued', question: 'possible_duplicate' });
    expect(backend.getRequests(POST_TICKET)).toHaveLength(1);
  });

  test('raises a notification that opens the ticket', async () => {
    const { device, ticketId } = await launchWithDuplicate();

    expect(device.notifications.displayed).toMatchObject([
      { title: 'Ticket T-100 needs your answer', data: { ticketId } },
    ]);
  });

  test('submits after "Send anyway"', async () => {
    const { dispatch, getTicket, ticketId } = await launchWithDuplicate();

    await dispatch(confirmDuplicate({ ticketId }));

    expect(getTicket(ticketId).status).toBe('submitted');
  });
});
