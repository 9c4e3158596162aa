import { toJpeg } from '../../../dev/standIns/inMemory/ticketRoutes';
import {
  HOUR_MS,
  launchEnvironment,
  launchOffline,
  SECOND_MS,
  START_TIME,
} from '../../../test/environment';
import { retryLaunch } from '../launch/commands';
import { selectLaunchStatus } from '../launch/selectors';
import { retryTicket } from '../queue/commands';
import { selectTickets } from '../tickets/selectors';
import { selectToast } from '../toast/slice';
import { addDraftPhoto, attachDraftLoad, discardDraft, openDraft, submitDraft } from './commands';
import { selectDraft, selectDrafts } from './selectors';

const STORAGE_READS = ['keyValueStorage.getItem', 'keyValueStorage.multiGet'];
const isQueueKey = (key) => key.includes('/queue/');

async function launchWithDraft() {
  const environment = await launchOffline();
  const ticketId = await environment.fillDraft({}, { ticketNumber: 'T-100', photoCount: 1 });
  return { ...environment, ticketId };
}

describe('at launch', () => {
  test.each([
    ['takes 6 s', { type: 'delay', delayMs: 6 * SECOND_MS }],
    ['fails once', { type: 'fail', count: 2 }],
  ])('queued tickets survive a storage read that %s', async (description, fault) => {
    const { device, queueTicket, launch, advanceTime, getTicket } = await launchOffline();
    const ticketId = await queueTicket();
    device.injectFault({ operation: STORAGE_READS, ...fault });

    await launch();
    await advanceTime(6 * SECOND_MS);

    expect(getTicket(ticketId).status).toBe('queued');
  });

  test('unreadable storage is reported, and a retry finds the tickets', async () => {
    const { device, queueTicket, launch, advanceTime, dispatch, select } = await launchOffline();
    await queueTicket();
    device.injectFault({ operation: STORAGE_READS });
    await launch();
    await advanceTime(SECOND_MS);
    expect(select(selectLaunchStatus)).toBe('storageUnreadable');

    device.clearFaults();
    await dispatch(retryLaunch());

    expect(select(selectTickets)).toHaveLength(1);
  });

  test('a photo that no record refers to is deleted', async () => {
    const { device, fillDraft, launch } = await launchOffline();
    device.injectFault({ operation: 'photoFiles.savePhoto', type: 'killAfter' });
    const ticketId = await fillDraft({}, { photoCount: 1 });
    expect([...device.photoFiles.keys()]).toEqual([expect.stringContaining(ticketId)]);

    await launch();

    expect(device.photoFiles.size).toBe(0);
  });
});

describe.each([
  ['is truncated', (text) => text.slice(0, 40)],
  ['lacks its ticket', () => '{"formatVersion":1}'],
  ['has an unknown format version', (text) => text.replace(':1,', ':99,')],
])('when one queue record %s', (description, corrupt) => {
  async function launchWithCorruptRecord() {
    const environment = await launchOffline();
    const { device } = environment;
    const ticketId = await environment.queueTicket({ ticketNumber: 'T-1' });
    await environment.queueTicket({ ticketNumber: 'T-2' });
    const key = [...device.storedValues.keys()].find((name) => name.endsWith(ticketId));
    device.storedValues.set(key, corrupt(device.storedValues.get(key)));
    device.killProcess();
    device.setOnline(true);
    await environment.launch();
    return { ...environment, ticketId };
  }

  test('the others upload', async () => {
    const { backend } = await launchWithCorruptRecord();

    expect(backend.getTickets()).toMatchObject([{ ticketNumber: 'T-2' }]);
  });

  test('the driver sees a failed ticket that cannot be sent without its fields', async () => {
    const { dispatch, getTicket, ticketId } = await launchWithCorruptRecord();

    await dispatch(retryTicket({ ticketId }));

    expect(getTicket(ticketId)).toMatchObject({ status: 'failed', errorCode: 'record_unreadable' });
  });

  test('its photos reach dispatch once the driver has typed the fields again', async () => {
    const { backend, launch, editTicket, ticketId } = await launchWithCorruptRecord();
    await launch();

    await editTicket(ticketId, { ticketNumber: 'T-1' });

    expect(backend.getPhotos(backend.getTickets()[1])).toEqual([toJpeg('photo-1')]);
  });
});

describe('Submit', () => {
  test('shows no toast and keeps the form and photos when the write fails', async () => {
    const { device, dispatch, select, ticketId } = await launchWithDraft();
    device.injectFault({ operation: 'keyValueStorage.setItem' });

    const result = await dispatch(submitDraft({ ticketId }));

    expect(result).toEqual({ errorCode: 'storage_failed' });
    expect(select(selectToast)).toBeNull();
    expect(select(selectDraft, ticketId).values.ticketNumber).toBe('T-100');
    expect(device.photoFiles.size).toBe(1);
  });

  test('shows no toast until a slow write has finished', async () => {
    const { device, dispatch, select, ticketId } = await launchWithDraft();
    const operation = 'keyValueStorage.setItem';
    device.injectFault({ operation, matches: isQueueKey, type: 'delay', delayMs: SECOND_MS });

    await dispatch(submitDraft({ ticketId }));

    expect(select(selectToast)).toBeNull();
  });

  test('queues one ticket when it is tapped twice', async () => {
    const { backend, getServices, perform, setOnline, ticketId } = await launchWithDraft();
    const { dispatch } = getServices().store;

    await perform(() => [dispatch(submitDraft({ ticketId })), dispatch(submitDraft({ ticketId }))]);
    await setOnline(true);

    expect(backend.getTickets()).toMatchObject([{ revision: 1 }]);
  });

  test('leaves one ticket and no draft when the app is killed after the write', async () => {
    const { device, dispatch, launch, select, ticketId } = await launchWithDraft();
    const operation = 'keyValueStorage.setItem';
    device.injectFault({ operation, matches: isQueueKey, type: 'killAfter', count: 1 });

    await dispatch(submitDraft({ ticketId }));
    await launch();

    expect(select(selectTickets)).toHaveLength(1);
    expect(select(selectDrafts)).toEqual([]);
  });

  test('leaves no toast over the next form', async () => {
    const { dispatch, select, ticketId } = await launchWithDraft();
    await dispatch(submitDraft({ ticketId }));

    await dispatch(openDraft({}));

    expect(select(selectToast)).toBeNull();
  });

  test('refuses a ticket without a photo', async () => {
    const { fillDraft, dispatch } = await launchOffline();
    const ticketId = await fillDraft({}, { ticketNumber: 'T-100' });

    expect(await dispatch(submitDraft({ ticketId }))).toEqual({ errorCode: 'invalid_form' });
  });
});

describe('a draft', () => {
  test('comes back with its fields and photo after a kill', async () => {
    const { device, launch, dispatch, select, ticketId } = await launchWithDraft();

    await launch();

    expect(await dispatch(openDraft({}))).toEqual({ value: { ticketId, isRestored: true } });
    expect(select(selectDraft, ticketId)).toMatchObject({
      values: { ticketNumber: 'T-100' },
      photoKeys: [expect.any(String)],
    });
    expect(device.photoFiles.size).toBe(1);
  });

  test('does not come back for another load', async () => {
    const { backend, perform, fillDraft, launch, dispatch } = await launchEnvironment();
    const [firstLoad, secondLoad] = await perform(() => [
      backend.assignLoad(),
      backend.assignLoad(),
    ]);
    await fillDraft({ loadId: firstLoad.id }, { photoCount: 1 });

    await launch();

    const { value } = await dispatch(openDraft({ loadId: secondLoad.id }));
    expect(value.isRestored).toBe(false);
  });

  test('takes its photos with it when it is discarded', async () => {
    const { device, dispatch, ticketId } = await launchWithDraft();

    await dispatch(discardDraft({ ticketId }));

    expect(device.photoFiles.size).toBe(0);
  });

  test.each([
    ['follows a change of load', {}, 'Riprap'],
    ['stays as the driver typed it', { material: 'Fill' }, 'Fill'],
  ])('has a material that %s', async (description, typedFields, expectedMaterial) => {
    const { backend, perform, fillDraft, dispatch, select } = await launchEnvironment();
    const ticketId = await fillDraft({}, typedFields);

    for (const material of ['Sand', 'Riprap']) {
      const load = await perform(() => backend.assignLoad({ material }));
      await dispatch(attachDraftLoad({ ticketId, loadId: load.id }));
    }

    expect(select(selectDraft, ticketId).values.material).toBe(expectedMaterial);
  });

  test('refuses a sixth photo', async () => {
    const { fillDraft, dispatch } = await launchOffline();
    const ticketId = await fillDraft({}, { photoCount: 5 });

    const result = await dispatch(addDraftPhoto({ ticketId, sourceUri: 'sixth' }));

    expect(result).toEqual({ errorCode: 'photo_limit_reached' });
  });
});

describe('capturedAt', () => {
  const getMinutesAfterStart = ({ capturedAt }) =>
    Math.round((Date.parse(capturedAt) - START_TIME) / 60_000);

  test('is the time of the first photo, not of Submit', async () => {
    const { advanceTime, dispatch, getTicket, ticketId } = await launchWithDraft();
    await advanceTime(HOUR_MS);

    await dispatch(submitDraft({ ticketId }));

    expect(getMinutesAfterStart(getTicket(ticketId))).toBe(0);
  });

  test('is not shifted by a profile response that waited during a suspension', async () => {
    const { backend, launch, advanceTime, setOnline, queueTicket, getTicket } =
      await launchEnvironment();
    backend.injectFault({ route: 'GET /me', type: 'delayResponse', delayMs: SECOND_MS });
    await launch();
    await setOnline(false);
    jest.setSystemTime(Date.now() + HOUR_MS);
    await advanceTime(SECOND_MS);

    const ticketId = await queueTicket();

    expect(getMinutesAfterStart(getTicket(ticketId))).toBe(60);
  });

  test('is corrected by the last known offset to the server clock', async () => {
    const { backend, launch, setOnline, queueTicket, getTicket } = await launchEnvironment();
    backend.database.clockOffsetMs = HOUR_MS;
    await launch();
    await setOnline(false);
    await launch();

    const ticketId = await queueTicket();

    expect(getMinutesAfterStart(getTicket(ticketId))).toBe(60);
  });
});

test('a ticket whose record cannot be removed is not doubled by the next launch', async () => {
  const { backend, device, queueTicket, launch } = await launchEnvironment();
  device.injectFault({ operation: 'keyValueStorage.removeItem' });
  await queueTicket();
  device.clearFaults();

  await launch();

  expect(backend.getTickets()).toHaveLength(1);
  expect([...device.storedValues.keys()]).toEqual(['persist:cache']);
});
