const { once } = require('node:events');
const net = require('node:net');
const { setTimeout: delay } = require('node:timers/promises');

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 120_000;

/** Resolves to `port` if it is free, or to any free port if it is 0. Otherwise it rejects. */
async function getFreePort(port = 0) {
  const server = net.createServer().listen(port);
  await once(server, 'listening');
  const freePort = server.address().port;
  await once(server.close(), 'close');
  return freePort;
}

function isRunning(childProcess) {
  return childProcess.exitCode === null && childProcess.signalCode === null;
}

async function stopProcess(childProcess) {
  if (isRunning(childProcess)) {
    childProcess.kill();
    await once(childProcess, 'exit');
  }
}

/** Waits until `url` answers with a 2xx status. Otherwise it stops `childProcess` and rejects. */
async function waitForServer(childProcess, url) {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (isRunning(childProcess) && Date.now() < deadlineMs) {
    const isReady = await fetch(url).then(
      (response) => response.ok,
      () => false,
    );
    if (isReady) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  await stopProcess(childProcess);
  throw new Error(`The server for ${url} did not start.`);
}

module.exports = { getFreePort, stopProcess, waitForServer };
