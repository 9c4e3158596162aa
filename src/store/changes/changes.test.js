import { createEnvironment, HOUR_MS, SECOND_MS } from '../../../test/environment';
import { UNDO_TIMEOUT_MS } from '../../domain/limits';
import { changeLoadStatus } from '../loads/commands';
import { selectLoadById } from '../loads/selectors';
import { selectToast } from '../toast/slice';
import { undoChange } from './commands';

const PATCH_STATUS = 'PATCH /loads/:id/status';

async function launchWithLoad() {
  const environment = createEnvironment();
  const load = environment.backend.assignLoad();
  await environment.launch();
  return {
    ...environment,
    load,
    markLoad: (status) => environment.dispatch(changeLoadStatus({ loadId: load.id, status })),
    getShownStatus: () => environment.select(selectLoadById, load.id).status,
  };
}

test('a status change shows at once and is sent when Undo expires', async () => {
  const { markLoad, getShownStatus, advanceTime, load } = await launchWithLoad();

  await markLoad('loaded');
  expect([getShownStatus(), load.status]).toEqual(['loaded', 'assigned']);
  await advanceTime(UNDO_TIMEOUT_MS);

  expect([getShownStatus(), load.status]).toEqual(['loaded', 'loaded']);
});

test('an undone change is never sent', async () => {
  const { backend, markLoad, dispatch, select, launch, getShownStatus } = await launchWithLoad();
  await markLoad('loaded');

  await dispatch(undoChange({ changeId: select(selectToast).undoChangeId }));
  await launch();

  expect(getShownStatus()).toBe('assigned');
  expect(backend.getRequests(PATCH_STATUS)).toEqual([]);
});

test('leaving the app sends the change without waiting for Undo', async () => {
  const { markLoad, setActive, load } = await launchWithLoad();
  await markLoad('loaded');

  await setActive(false);

  expect(load.status).toBe('loaded');
});

test('offline changes survive a kill and go out in order, with the time of each tap', async () => {
  const { backend, markLoad, setOnline, advanceTime, launch } = await launchWithLoad();
  await setOnline(false);
  const loadedAt = new Date().toISOString();
  await markLoad('loaded');
  await advanceTime(HOUR_MS);
  const deliveredAt = new Date().toISOString();
  await markLoad('delivered');

  await launch();
  await setOnline(true);

  expect(backend.getRequests(PATCH_STATUS).map(({ body }) => body)).toEqual([
    { status: 'loaded', changedAt: loadedAt },
    { status: 'delivered', changedAt: deliveredAt },
  ]);
});

test('a refresh that returns "assigned" does not undo a waiting change', async () => {
  const { backend, markLoad, perform, getShownStatus, load } = await launchWithLoad();
  await markLoad('loaded');

  await perform(() => backend.updateLoad(load.id, { dispatchNote: 'Use the east gate.' }));

  expect(getShownStatus()).toBe('loaded');
});

test('a slow refresh from before the change does not undo it', async () => {
  const { backend, markLoad, perform, advanceTime, getShownStatus, load } = await launchWithLoad();
  backend.injectFault({ route: 'GET /loads', type: 'delayResponse', delayMs: 10 * SECOND_MS });
  await perform(() => backend.updateLoad(load.id, { dispatchNote: 'Use the east gate.' }));

  await markLoad('loaded');
  await advanceTime(10 * SECOND_MS);

  expect(getShownStatus()).toBe('loaded');
});

test('a refused change rolls back with a toast', async () => {
  const { backend, markLoad, advanceTime, select, getShownStatus, load } = await launchWithLoad();
  await markLoad('loaded');
  backend.cancelLoad(load.id);

  await advanceTime(UNDO_TIMEOUT_MS);

  expect(getShownStatus()).toBe('assigned');
  expect(select(selectToast)).toMatchObject({ errorCode: 'load_cancelled', tone: 'error' });
});

test('a change that cannot be stored is not shown', async () => {
  const { device, markLoad, select, getShownStatus } = await launchWithLoad();
  device.injectFault({ operation: 'keyValueStorage.setItem' });

  await markLoad('loaded');

  expect(getShownStatus()).toBe('assigned');
  expect(select(selectToast)).toMatchObject({ errorCode: 'storage_failed' });
});
