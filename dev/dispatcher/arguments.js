// Converts command-line values to the dispatch API's ids and fields.
// An absent option becomes undefined, which JSON bodies and query strings omit.
const dayjs = require('dayjs');

function getOnlyMatch(items, description) {
  if (items.length === 0) {
    throw new Error(`${description} was not found.`);
  }
  if (items.length > 1) {
    const ids = items.map((item) => item.id).join(', ');
    throw new Error(`${description} has ${items.length} matches. Pass one of these ids: ${ids}`);
  }
  return items[0];
}

async function findDriverId(dispatch, username) {
  if (username === undefined) {
    return undefined;
  }
  const drivers = await dispatch.listDrivers();
  const matches = drivers.filter((driver) => driver.username === username.toLowerCase());
  return getOnlyMatch(matches, `Driver "${username}"`).id;
}

async function findLoadId(dispatch, loadNumber) {
  if (loadNumber === undefined) {
    return undefined;
  }
  return getOnlyMatch(await dispatch.listLoads({ loadNumber }), `Load "${loadNumber}"`).id;
}

async function findTicket(dispatch, numberOrId) {
  const tickets = await dispatch.listTickets();
  const matches = tickets.filter(({ id, ticketNumber }) => [id, ticketNumber].includes(numberOrId));
  return getOnlyMatch(matches, `Ticket "${numberOrId}"`);
}

function parseNumber(text) {
  if (text !== undefined && !Number.isFinite(Number(text))) {
    throw new Error(`"${text}" is not a number.`);
  }
  return text && Number(text);
}

function parseTime(text) {
  if (text !== undefined && !dayjs(text).isValid()) {
    throw new Error(`"${text}" is not a time such as "2027-01-11 07:30".`);
  }
  return text && dayjs(text).toISOString();
}

function parseSite(text) {
  if (text === undefined) {
    return undefined;
  }
  const [name, address, coordinates] = text.split(';').map((part) => part.trim());
  const [lat, lng] = coordinates?.split(',').map(parseNumber) ?? [];
  return { name, address, lat, lng };
}

function parseSwitch(text) {
  if (!['on', 'off'].includes(text)) {
    throw new Error(`Expected "on" or "off", but got "${text}".`);
  }
  return text === 'on';
}

const DRIVER_OPTIONS = ['email', 'truck'];

function parseDriverFields({ name, password, email, truck }) {
  return { displayName: name, password, email, truckNumber: truck };
}

const LOAD_OPTIONS = [
  'job',
  'material',
  'quantity',
  'unit',
  'pickup',
  'delivery',
  'at',
  'note',
  'contact',
  'phone',
  'truck',
];

function parseLoadFields(options) {
  const fields = {
    jobName: options.job,
    material: options.material,
    quantity: parseNumber(options.quantity),
    unit: options.unit,
    pickup: parseSite(options.pickup),
    delivery: parseSite(options.delivery),
    scheduledAt: parseTime(options.at),
    dispatchNote: options.note,
    contactNote: options.contact,
    contactPhone: options.phone,
    truckNumber: options.truck,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

const TICKET_FILTER_OPTIONS = [
  'status',
  'driver',
  'load',
  'captured-from',
  'captured-to',
  'reviewed-from',
  'reviewed-to',
];

async function parseTicketFilters(dispatch, options) {
  return {
    status: options.status,
    driverId: await findDriverId(dispatch, options.driver),
    loadId: await findLoadId(dispatch, options.load),
    capturedFrom: parseTime(options['captured-from']),
    capturedTo: parseTime(options['captured-to']),
    reviewedFrom: parseTime(options['reviewed-from']),
    reviewedTo: parseTime(options['reviewed-to']),
  };
}

module.exports = {
  DRIVER_OPTIONS,
  LOAD_OPTIONS,
  TICKET_FILTER_OPTIONS,
  findDriverId,
  findLoadId,
  findTicket,
  parseDriverFields,
  parseLoadFields,
  parseSwitch,
  parseTicketFilters,
};
