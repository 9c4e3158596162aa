const fs = require('node:fs/promises');
const path = require('node:path');

const { STONE_JOB } = require('../seed/seedData');
const {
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
} = require('./arguments');

const COMPANY_COLUMNS = ['code', 'name', 'active', 'digitalTicketsEnabled'];
const DRIVER_COLUMNS = ['username', 'displayName', 'email', 'truckNumber', 'active'];
const LOAD_COLUMNS = ['loadNumber', 'status', 'scheduledAt', 'material', 'quantity', 'unit'];
const MESSAGE_COLUMNS = ['sentAt', 'title', 'body', 'readAt'];
const TICKET_COLUMNS = ['ticketNumber', 'status', 'loadNumber', 'netTons', 'capturedAt', 'id'];

async function updateDriver(dispatch, username, changes) {
  return dispatch.updateDriver(await findDriverId(dispatch, username), changes);
}

async function updateLoad(dispatch, loadNumber, changes) {
  return dispatch.updateLoad(await findLoadId(dispatch, loadNumber), changes);
}

/** `run(dispatch, parameterValues, optionValues)` resolves to resources, or to a line of text. */
const COMMANDS = {
  company: {
    summary: 'Show the company.',
    columns: COMPANY_COLUMNS,
    run: (dispatch) => dispatch.getCompany(),
  },
  digital: {
    summary: 'Turn digital tickets on or off.',
    parameters: ['on|off'],
    columns: COMPANY_COLUMNS,
    run: (dispatch, [text]) => dispatch.updateCompany({ digitalTicketsEnabled: parseSwitch(text) }),
  },

  drivers: {
    summary: 'List the drivers.',
    columns: DRIVER_COLUMNS,
    run: (dispatch) => dispatch.listDrivers(),
  },
  'add-driver': {
    summary: 'Issue a driver account.',
    parameters: ['username', 'name', 'password'],
    options: DRIVER_OPTIONS,
    columns: DRIVER_COLUMNS,
    run: (dispatch, [username, name, password], options) =>
      dispatch.createDriver({ username, ...parseDriverFields({ ...options, name, password }) }),
  },
  'edit-driver': {
    summary: 'Change a driver.',
    parameters: ['driver'],
    options: ['name', 'password', ...DRIVER_OPTIONS],
    columns: DRIVER_COLUMNS,
    run: (dispatch, [username], options) =>
      updateDriver(dispatch, username, parseDriverFields(options)),
  },
  deactivate: {
    summary: 'Deactivate a driver, which signs them out at once.',
    parameters: ['driver'],
    columns: DRIVER_COLUMNS,
    run: (dispatch, [username]) => updateDriver(dispatch, username, { active: false }),
  },
  activate: {
    summary: 'Activate a driver again.',
    parameters: ['driver'],
    columns: DRIVER_COLUMNS,
    run: (dispatch, [username]) => updateDriver(dispatch, username, { active: true }),
  },

  loads: {
    summary: 'List the loads.',
    options: ['driver', 'status'],
    columns: LOAD_COLUMNS,
    run: async (dispatch, _parameters, { driver, status }) =>
      dispatch.listLoads({ driverId: await findDriverId(dispatch, driver), status }),
  },
  assign: {
    summary: 'Assign a new load. It defaults to 22 tons of crushed stone, now.',
    parameters: ['driver', 'load'],
    options: LOAD_OPTIONS,
    columns: LOAD_COLUMNS,
    run: async (dispatch, [username, loadNumber], options) =>
      dispatch.createLoad({
        ...STONE_JOB,
        loadNumber,
        driverId: await findDriverId(dispatch, username),
        scheduledAt: new Date(),
        ...parseLoadFields(options),
      }),
  },
  edit: {
    summary: 'Change a load. --status delivered closes it, and --status assigned reopens it.',
    parameters: ['load'],
    options: [...LOAD_OPTIONS, 'status'],
    columns: LOAD_COLUMNS,
    run: (dispatch, [loadNumber], options) =>
      updateLoad(dispatch, loadNumber, { ...parseLoadFields(options), status: options.status }),
  },
  reassign: {
    summary: 'Move a load to another driver.',
    parameters: ['load', 'driver'],
    columns: LOAD_COLUMNS,
    run: async (dispatch, [loadNumber, username]) =>
      updateLoad(dispatch, loadNumber, { driverId: await findDriverId(dispatch, username) }),
  },
  cancel: {
    summary: 'Cancel a load.',
    parameters: ['load'],
    options: ['reason'],
    columns: LOAD_COLUMNS,
    run: (dispatch, [loadNumber], { reason }) =>
      updateLoad(dispatch, loadNumber, { status: 'cancelled', cancelReason: reason }),
  },

  messages: {
    summary: 'List the messages, with the time that each was read.',
    options: ['driver'],
    columns: MESSAGE_COLUMNS,
    run: async (dispatch, _parameters, { driver }) =>
      dispatch.listMessages({ driverId: await findDriverId(dispatch, driver) }),
  },
  message: {
    summary: 'Send a message.',
    parameters: ['driver', 'title', 'body'],
    options: ['load'],
    columns: MESSAGE_COLUMNS,
    run: async (dispatch, [username, title, body], { load }) =>
      dispatch.sendMessage({
        driverId: await findDriverId(dispatch, username),
        loadId: await findLoadId(dispatch, load),
        title,
        body,
      }),
  },

  tickets: {
    summary: 'List the received tickets.',
    options: TICKET_FILTER_OPTIONS,
    columns: TICKET_COLUMNS,
    run: async (dispatch, _parameters, options) =>
      dispatch.listTickets(await parseTicketFilters(dispatch, options)),
  },
  photos: {
    summary: "Save a ticket's photos.",
    parameters: ['ticket', 'directory'],
    async run(dispatch, [numberOrId, outputDirectory]) {
      const { id, ticketNumber, photoKeys } = await findTicket(dispatch, numberOrId);
      await fs.mkdir(outputDirectory, { recursive: true });
      for (const [index, photoKey] of photoKeys.entries()) {
        const photoPath = path.join(outputDirectory, `${ticketNumber}-${index + 1}.jpg`);
        await fs.writeFile(photoPath, await dispatch.getTicketPhoto(id, photoKey));
      }
      return `Photos saved in ${outputDirectory}: ${photoKeys.length}`;
    },
  },
  approve: {
    summary: 'Approve a ticket.',
    parameters: ['ticket'],
    columns: TICKET_COLUMNS,
    run: async (dispatch, [numberOrId]) =>
      dispatch.approveTicket((await findTicket(dispatch, numberOrId)).id),
  },
  reject: {
    summary: 'Reject a ticket.',
    parameters: ['ticket', 'reason'],
    columns: TICKET_COLUMNS,
    run: async (dispatch, [numberOrId, reason]) =>
      dispatch.rejectTicket((await findTicket(dispatch, numberOrId)).id, reason),
  },
  export: {
    summary: 'Save the billing CSV. It defaults to approved tickets, in local time.',
    parameters: ['file'],
    options: [...TICKET_FILTER_OPTIONS, 'time-zone'],
    async run(dispatch, [csvPath], options) {
      const filters = await parseTicketFilters(dispatch, options);
      const timeZone = options['time-zone'] ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
      await fs.writeFile(csvPath, await dispatch.exportTickets({ ...filters, timeZone }));
      return `Saved ${csvPath}`;
    },
  },
};

module.exports = { COMMANDS };
