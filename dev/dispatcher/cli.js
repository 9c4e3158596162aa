// `npm run dispatcher -- <command>`: a stand-in for the company's dispatch platform.
const { parseArgs } = require('node:util');

const { createDispatchClient } = require('../backend/apiClients');
const { readDevState } = require('../backend/devState');
const { COMMANDS } = require('./commands');

function formatUsage(commandName) {
  const { parameters = [], options = [] } = COMMANDS[commandName];
  return [
    commandName,
    ...parameters.map((parameter) => `<${parameter}>`),
    ...options.map((option) => `[--${option}]`),
  ].join(' ');
}

function printHelp() {
  console.log('Usage: npm run dispatcher -- <command> [--json]\n');
  for (const [commandName, { summary }] of Object.entries(COMMANDS)) {
    console.log(`  ${formatUsage(commandName)}\n      ${summary}`);
  }
  console.log(`
Each option takes a value. <driver> is a username, <load> a load number, and <ticket> a ticket
number or id. A site is "name; address" or "name; address; latitude,longitude". A time is local,
such as "2027-01-11 07:30". --json prints the API's response instead of a table.
It calls the server of npm run dev, unless DISPATCH_API_URL and DISPATCH_API_KEY are set.`);
}

function createClientFromSettings() {
  const { apiBaseUrl, apiKey } = process.env.DISPATCH_API_URL
    ? { apiBaseUrl: process.env.DISPATCH_API_URL, apiKey: process.env.DISPATCH_API_KEY }
    : readDevState();
  if (!apiKey) {
    throw new Error('No API key: start npm run dev, or set DISPATCH_API_URL and DISPATCH_API_KEY.');
  }
  return createDispatchClient({ apiBaseUrl, apiKey });
}

function printResult(result, columns) {
  const rows = [result].flat();
  if (typeof result === 'string') {
    console.log(result);
  } else if (rows.length === 0) {
    console.log('No results.');
  } else {
    console.table(rows, columns);
  }
}

async function runCommand([commandName = 'help', ...args]) {
  if (['help', '--help'].includes(commandName)) {
    printHelp();
    return;
  }
  if (!Object.hasOwn(COMMANDS, commandName)) {
    throw new Error(`Unknown command "${commandName}". For the list, run: npm run dispatcher`);
  }
  const { parameters = [], options = [], columns, run } = COMMANDS[commandName];
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      json: { type: 'boolean' },
      ...Object.fromEntries(options.map((option) => [option, { type: 'string' }])),
    },
  });
  if (positionals.length !== parameters.length) {
    throw new Error(`Usage: npm run dispatcher -- ${formatUsage(commandName)}`);
  }

  const result = await run(createClientFromSettings(), positionals, values);
  if (values.json) {
    console.log(JSON.stringify(result, null, 2));
  } else {
    printResult(result, columns);
  }
}

runCommand(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
