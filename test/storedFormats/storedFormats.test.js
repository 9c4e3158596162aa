import { toJpeg } from '../../dev/standIns/inMemory/ticketRoutes';
import { selectDriver } from '../../src/store/auth/selectors';
import { openDraft, submitDraft } from '../../src/store/drafts/commands';
import { selectLoads } from '../../src/store/loads/selectors';
import { selectUnreadCount } from '../../src/store/messages/selectors';
import { selectTickets } from '../../src/store/tickets/selectors';
import { createEnvironment } from '../environment';
import sample from './deviceVersion1.json';

// The sample is what a released app left on a device. Never edit it: add one for a new version.

async function launchOnSample() {
  const environment = createEnvironment({ isSignedIn: false });
  const { device } = environment;
  for (const [storageName, values] of Object.entries(sample)) {
    Object.entries(values).forEach(([key, value]) => device[storageName].set(key, value));
  }
  device.setOnline(false);
  await environment.launch();
  return environment;
}

/** Gives the in-memory API the sample's driver, token and load, and goes online. */
async function connectSample({ backend, select, setOnline }) {
  const { token, driver } = JSON.parse(sample.secureValues['haulslip.session']);
  backend.addDriver(driver);
  backend.database.tokens.set(token, driver.id);
  const load = backend.assignLoad({ id: select(selectLoads)[0].id, driverId: driver.id });
  await setOnline(true);
  return load;
}

describe('format version 1', () => {
  test('the session opens', async () => {
    const { select } = await launchOnSample();

    expect(select(selectDriver).displayName).toBe('Marco Ortega');
  });

  test('the queue and the cached tickets open', async () => {
    const { select } = await launchOnSample();

    expect(select(selectTickets)).toMatchObject([
      { ticketNumber: '448213', status: 'queued' },
      { ticketNumber: 'FAILED-1', status: 'failed', errorCode: 'validation_failed' },
      { ticketNumber: '447871', status: 'approved' },
    ]);
  });

  test('the queued ticket uploads whole', async () => {
    const environment = await launchOnSample();

    const load = await connectSample(environment);

    const [ticket] = environment.backend.getTickets();
    expect(ticket).toMatchObject({ loadId: load.id, netTons: 22.58, note: 'Señal débil 🚧' });
    expect(environment.backend.getPhotos(ticket)).toEqual([toJpeg('photo-2'), toJpeg('photo-3')]);
  });

  test('the deletion is sent', async () => {
    const environment = await launchOnSample();

    await connectSample(environment);

    expect(environment.backend.getRequests('DELETE /tickets/:id')).toHaveLength(1);
  });

  test('the draft opens and submits as it was typed', async () => {
    const { dispatch, getTicket } = await launchOnSample();

    const { value } = await dispatch(openDraft({}));
    await dispatch(submitDraft(value));

    expect(getTicket(value.ticketId)).toMatchObject({
      ticketNumber: '448251',
      pickupText: 'Hutto pit',
      grossTons: 36.23,
      tareTons: 13.65,
      photoKeys: [expect.any(String)],
    });
  });

  test('the pending status change and read mark open', async () => {
    const { select } = await launchOnSample();

    expect(select(selectLoads)).toMatchObject([{ status: 'loaded', hasPendingChange: true }]);
    expect(select(selectUnreadCount)).toBe(0);
  });
});
