import { getOwnRow, HttpError, listOwnRows } from './database';

export const TICKET_DEFAULTS = {
  revision: 1,
  loadId: null,
  loadNumber: null,
  grossTons: null,
  tareTons: null,
  netTons: null,
  material: null,
  pickupText: null,
  deliveryText: null,
  note: null,
  digital: false,
  signatureName: null,
  truckNumber: null,
  correctsTicketId: null,
  correctedByTicketId: null,
  submittedAt: null,
  reviewedAt: null,
  rejectReason: null,
};

export const isComplete = (ticket) => ticket.status !== 'uploading';

/** Photos are held as latin1 strings, one character a byte. */
export const toJpeg = (content) => `\xff\xd8${content}\xff\xd9`;
const isJpeg = (bytes) => bytes.startsWith('\xff\xd8') && bytes.endsWith('\xff\xd9');

function getLoadNumber({ loads, loadRemovals }, loadId, driver) {
  const wasAssigned = loadRemovals.has(`${driver.id}/${loadId}`);
  return (wasAssigned ? loads.get(loadId) : getOwnRow(loads, loadId, driver)).loadNumber;
}

function hasDuplicate({ tickets }, { id, ticketNumber, loadId, correctsTicketId }) {
  return [...tickets.values()].some(
    (other) =>
      ![id, correctsTicketId].includes(other.id) &&
      other.status !== 'rejected' &&
      !other.correctedByTicketId &&
      other.loadId === loadId &&
      other.ticketNumber.toLowerCase() === ticketNumber.toLowerCase(),
  );
}

function updateCompleteness(database, ticket) {
  ticket.missingPhotoKeys = ticket.photoKeys.filter(
    (photoKey) => !database.photos.has(`${ticket.id}/${photoKey}`),
  );
  if (ticket.missingPhotoKeys.length === 0 && !isComplete(ticket)) {
    database.updateRow('tickets', ticket, { status: 'submitted', submittedAt: database.getNow() });
    const original = database.tickets.get(ticket.correctsTicketId);
    if (original) {
      database.updateRow('tickets', original, { correctedByTicketId: ticket.id });
    }
  }
  return ticket;
}

function postTicket(database, { driver, body: { confirmDuplicate, ...fields }, setStatus }) {
  const existing =
    database.tickets.has(fields.id) && getOwnRow(database.tickets, fields.id, driver);
  const ticket = { ...TICKET_DEFAULTS, ...fields, driverId: driver.id, status: 'uploading' };
  if (existing && ticket.revision <= existing.revision) {
    return existing;
  }
  if (existing && isComplete(existing)) {
    throw new HttpError(409, 'ticket_already_submitted');
  }
  if (database.deletedTicketIds.has(ticket.id)) {
    throw new HttpError(404, 'not_found');
  }
  if (ticket.digital && !database.company.digitalTicketsEnabled) {
    throw new HttpError(422, 'digital_tickets_disabled');
  }
  ticket.companyId = database.company.id;
  ticket.kind = ticket.loadId ? 'scheduled' : 'unscheduled';
  ticket.loadNumber = ticket.loadId && getLoadNumber(database, ticket.loadId, driver);
  if (!confirmDuplicate && hasDuplicate(database, ticket)) {
    throw new HttpError(409, 'possible_duplicate');
  }
  setStatus(existing ? 200 : 201);
  database.tickets.set(ticket.id, ticket);
  return updateCompleteness(database, ticket);
}

function postPhoto(database, { driver, id, body: { fileName, bytes } }) {
  const ticket = getOwnRow(database.tickets, id, driver);
  const photoKey = fileName.replace(/\.jpg$/, '');
  if (!ticket.photoKeys.includes(photoKey) || !isJpeg(bytes)) {
    throw new HttpError(422, 'invalid_photo');
  }
  if (ticket.missingPhotoKeys.includes(photoKey)) {
    database.photos.set(`${id}/${photoKey}`, bytes);
  }
  return updateCompleteness(database, ticket);
}

function deleteTicket(database, { driver, id }) {
  database.deletedTicketIds.add(id);
  const ticket = getOwnRow(database.tickets, id, driver);
  if (isComplete(ticket)) {
    throw new HttpError(409, 'ticket_already_submitted');
  }
  database.tickets.delete(id);
  ticket.photoKeys.forEach((photoKey) => database.photos.delete(`${id}/${photoKey}`));
}

function getTicket(database, { driver, id }) {
  const ticket = getOwnRow(database.tickets, id, driver);
  if (!isComplete(ticket)) {
    throw new HttpError(404, 'not_found');
  }
  return ticket;
}

function listTickets(database, { driver, params }) {
  const { status, loadId, searchText } = params;
  const hasText = (text) => text?.toLowerCase().includes(searchText.toLowerCase());
  const tickets = listOwnRows(database.tickets, driver).filter(
    (ticket) =>
      isComplete(ticket) &&
      (!status || ticket.status === status) &&
      (!loadId || ticket.loadId === loadId) &&
      (!searchText || hasText(ticket.ticketNumber) || hasText(ticket.loadNumber)),
  );
  return database.listFeed(tickets, 'capturedAt', params);
}

export const TICKET_ROUTES = {
  'POST /tickets': postTicket,
  'POST /tickets/:id/photos': postPhoto,
  'DELETE /tickets/:id': deleteTicket,
  'GET /tickets/:id': getTicket,
  'GET /tickets': listTickets,
  'GET /tickets/:id/photos/:id': (database, request) =>
    database.photos.get(`${getTicket(database, request).id}/${request.childId}`),
};
