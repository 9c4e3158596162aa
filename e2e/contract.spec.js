import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { createBackend } from '../dev/standIns/inMemory/createBackend';
import { createApi } from '../src/services/createApi';
import { expect, test as baseTest } from './support/fixtures';

// The app's own API client runs the same tests against the real server and the in-memory API
// that the Jest suite relies on.

async function connectToServer({ environment, company }) {
  const api = createApi({ baseUrl: environment.apiBaseUrl, httpTransport: 'http' });
  const driver = await company.addDriver();
  const { token } = await api.auth.logIn({}, driver);
  return {
    api,
    context: { token },
    assignLoad: () => company.assignLoad(driver),
    cancelLoad: (loadId) => company.dispatch.updateLoad(loadId, { status: 'cancelled' }),
    rejectTicket: company.dispatch.rejectTicket,
  };
}

function connectToStandIn() {
  const backend = createBackend();
  const api = createApi({ baseUrl: 'https://api.test', httpTransport: backend.httpTransport });
  return { ...backend, api, context: { token: backend.issueToken(backend.addDriver().id) } };
}

const CONNECTORS = { 'the server': connectToServer, 'the in-memory API': connectToStandIn };

const test = baseTest.extend({
  target: [null, { option: true }],

  client: async ({ target, environment, company }, provide) => {
    const { api, context, ...dispatch } = await CONNECTORS[target]({ environment, company });
    const jpeg = fs.readFileSync(environment.cameraImagePath);
    const postTicket = (ticket) => api.tickets.postTicket(context, ticket);

    function postPhoto({ id }, photoKey, bytes = jpeg) {
      const photoPart = new File([bytes], `${photoKey}.jpg`, { type: 'image/jpeg' });
      return api.tickets.postPhoto(context, { ticketId: id, photoPart });
    }

    async function submitTicket(ticket) {
      await postTicket(ticket);
      return postPhoto(ticket, ticket.photoKeys[0]);
    }

    await provide({ ...dispatch, api, context, postTicket, postPhoto, submitTicket });
  },
});

function buildTicket(fields) {
  const capturedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    ticketNumber: 'T-100',
    photoKeys: [randomUUID()],
    capturedAt,
    ...fields,
  };
}

async function expectRefusal(request, status, code) {
  await expect(request).rejects.toMatchObject({ status, code, isRetryable: false });
}

for (const target of Object.keys(CONNECTORS)) {
  test.describe(target, () => {
    test.use({ target });

    test('a ticket is uploading until its last photo is stored', async ({ client }) => {
      const ticket = buildTicket({ photoKeys: [randomUUID(), randomUUID()] });
      await client.postTicket(ticket);

      const replies = [
        await client.postPhoto(ticket, ticket.photoKeys[0]),
        await client.postPhoto(ticket, ticket.photoKeys[1]),
      ];

      expect(replies).toMatchObject([
        { status: 'uploading', missingPhotoKeys: [ticket.photoKeys[1]] },
        { status: 'submitted', missingPhotoKeys: [], kind: 'unscheduled', loadId: null },
      ]);
    });

    test('a replayed ticket and photo leave one ticket', async ({ client }) => {
      const ticket = buildTicket();
      await client.submitTicket(ticket);

      await client.submitTicket(ticket);

      const { items } = await client.api.tickets.listTickets(client.context, {});
      expect(items).toMatchObject([{ id: ticket.id, revision: 1 }]);
    });

    test('a higher revision replaces an incomplete ticket and keeps its photos', async ({
      client,
    }) => {
      const ticket = buildTicket({ photoKeys: [randomUUID(), randomUUID()] });
      await client.submitTicket(ticket);

      const edit = { ...ticket, revision: 2, netTons: 21.5, photoKeys: [ticket.photoKeys[0]] };

      expect(await client.postTicket(edit)).toMatchObject({ status: 'submitted', netTons: 21.5 });
    });

    test('a lower revision returns the stored ticket', async ({ client }) => {
      const ticket = buildTicket({ revision: 2 });
      await client.postTicket(ticket);

      expect(await client.postTicket({ ...ticket, revision: 1 })).toMatchObject({ revision: 2 });
    });

    test('a higher revision of a complete ticket is refused', async ({ client }) => {
      const ticket = buildTicket();
      await client.submitTicket(ticket);

      const request = client.postTicket({ ...ticket, revision: 2 });

      await expectRefusal(request, 409, 'ticket_already_submitted');
    });

    test('a second ticket with the number needs a confirmation', async ({ client }) => {
      await client.postTicket(buildTicket({ ticketNumber: 'T-100' }));
      const ticket = buildTicket({ ticketNumber: 't-100' });

      await expectRefusal(client.postTicket(ticket), 409, 'possible_duplicate');
      const stored = await client.postTicket({ ...ticket, confirmDuplicate: true });

      expect(stored.id).toBe(ticket.id);
    });

    test('a correction is no duplicate, and marks its original', async ({ client }) => {
      const original = await client.submitTicket(buildTicket());

      const correction = await client.submitTicket(buildTicket({ correctsTicketId: original.id }));

      expect(await client.api.tickets.getTicket(client.context, original.id)).toMatchObject({
        correctedByTicketId: correction.id,
      });
    });

    test('bytes that are no JPEG are refused', async ({ client }) => {
      const ticket = await client.postTicket(buildTicket());

      const request = client.postPhoto(ticket, ticket.photoKeys[0], 'not a picture');

      await expectRefusal(request, 422, 'invalid_photo');
    });

    test('a photo for a deleted ticket gets 404', async ({ client }) => {
      const ticket = await client.postTicket(buildTicket());

      await client.api.tickets.deleteTicket(client.context, ticket.id);

      await expectRefusal(client.postPhoto(ticket, ticket.photoKeys[0]), 404, 'not_found');
    });

    test('a record that arrives after its deletion is refused', async ({ client }) => {
      const ticket = buildTicket();
      const deletion = client.api.tickets.deleteTicket(client.context, ticket.id);
      await expectRefusal(deletion, 404, 'not_found');

      await expectRefusal(client.postTicket(ticket), 404, 'not_found');
    });

    test('a complete ticket cannot be deleted', async ({ client }) => {
      const ticket = await client.submitTicket(buildTicket());

      const request = client.api.tickets.deleteTicket(client.context, ticket.id);

      await expectRefusal(request, 409, 'ticket_already_submitted');
    });

    test('a digital ticket is refused while the flag is off', async ({ client }) => {
      const ticket = buildTicket({ digital: true, signatureName: 'Marco Ortega', photoKeys: [] });

      await expectRefusal(client.postTicket(ticket), 422, 'digital_tickets_disabled');
    });

    test('a delta brings a review', async ({ client: { api, context, ...client } }) => {
      const ticket = await client.submitTicket(buildTicket());
      const { syncCursor } = await api.tickets.listTickets(context, {});

      await client.rejectTicket(ticket.id, 'Blurry');

      const { items } = await api.tickets.listTickets(context, { since: syncCursor });
      expect(items).toMatchObject([{ id: ticket.id, status: 'rejected', rejectReason: 'Blurry' }]);
    });

    test('a delta lists a cancelled load', async ({ client: { api, context, ...client } }) => {
      const load = await client.assignLoad();
      const { syncCursor } = await api.loads.listLoads(context, {});

      await client.cancelLoad(load.id);

      expect(await api.loads.listLoads(context, { since: syncCursor })).toMatchObject({
        items: [],
        removed: [{ id: load.id, reason: 'cancelled' }],
      });
    });

    test('a malformed cursor is refused', async ({ client: { api, context } }) => {
      await expectRefusal(api.loads.listLoads(context, { since: 'x' }), 422, 'invalid_cursor');
    });

    test('a token is refused after logout', async ({ client: { api, context } }) => {
      await api.auth.logOut(context);

      await expectRefusal(api.auth.getProfile(context), 401, 'invalid_token');
    });
  });
}
