const path = require('node:path');

const { runPython } = require('../backend/python');

const SCRIPT_PATH = path.join(__dirname, 'draw_scale_ticket.py');
const POUNDS_PER_TON = 2000;
const SEPARATOR_LINE = '-'.repeat(28);

function formatPounds(tons) {
  return `${Math.round(tons * POUNDS_PER_TON).toLocaleString('en-US')} LB`;
}

/** Resolves to the JPEG bytes of a drawn scale ticket. */
function drawScaleTicketPhoto({
  siteName = 'Cedar Ridge Quarry',
  ticketNumber = '448213',
  truckNumber = 'T-214',
  loadNumber = 'L-2041',
  material = '#57 Crushed stone',
  grossTons = 36.23,
  tareTons = 13.65,
} = {}) {
  const netTons = grossTons - tareTons;
  const lines = [
    siteName,
    'SCALE TICKET',
    SEPARATOR_LINE,
    `TICKET  ${ticketNumber}`,
    `TRUCK   ${truckNumber}`,
    `ORDER   ${loadNumber}`,
    `PRODUCT ${material}`,
    SEPARATOR_LINE,
    `GROSS   ${formatPounds(grossTons)}`,
    `TARE    ${formatPounds(tareTons)}`,
    `NET     ${formatPounds(netTons)}`,
    `TONS    ${netTons.toFixed(2)}`,
    SEPARATOR_LINE,
    '',
    'WEIGHMASTER '.padEnd(SEPARATOR_LINE.length, '_'),
    '',
    'DRIVER '.padEnd(SEPARATOR_LINE.length, '_'),
  ];
  return runPython([SCRIPT_PATH, ...lines.map((line) => line.toUpperCase())], {
    encoding: 'buffer',
  });
}

module.exports = { drawScaleTicketPhoto };
