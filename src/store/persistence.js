import { createTransform, persistReducer } from 'redux-persist';

import { sortNewestFirst } from '../domain/history';
import { reportError } from '../services/reportError';
import { UNFILTERED_QUERY_KEY } from './feed/reducers';

/** Together these stay under 1 MB; Android's AsyncStorage cannot read a row over 2 MB. */
const MAX_STORED_BYTES = { loads: 500_000, tickets: 200_000, messages: 100_000 };

const textEncoder = new TextEncoder();

/** redux-persist serializes each slice, and then the serialized slices again. */
function getStoredByteCount(value) {
  return textEncoder.encode(JSON.stringify(JSON.stringify(value))).length;
}

/** Keeps the leading rows that fit. Without all rows syncCursor is reset, for a full sync. */
function limitRows(rows, syncCursor, maxByteCount) {
  const entities = {};
  let byteCount = 0;
  for (const row of rows) {
    byteCount += getStoredByteCount({ [row.id]: row });
    if (byteCount > maxByteCount) {
      return { entities, syncCursor: null };
    }
    entities[row.id] = row;
  }
  return { entities, syncCursor };
}

function limitFeed(feed, getTimestamp, maxByteCount) {
  const rows = sortNewestFirst(Object.values(feed.entities), getTimestamp);
  const limited = limitRows(rows, feed.syncCursor, maxByteCount);
  const paging = limited.syncCursor
    ? { [UNFILTERED_QUERY_KEY]: feed.paging[UNFILTERED_QUERY_KEY] }
    : {};
  return { ...feed, ...limited, paging };
}

function limitLoads(loads) {
  const nowMs = Date.now();
  const getDistanceMs = (load) => Math.abs(Date.parse(load.scheduledAt) - nowMs);
  const rows = Object.values(loads.entities).sort(
    (first, second) => getDistanceMs(first) - getDistanceMs(second),
  );
  const limited = limitRows(rows, loads.syncCursor, MAX_STORED_BYTES.loads);
  const routeEstimates = Object.fromEntries(
    Object.entries(loads.routeEstimates).filter(([loadId]) => loadId in limited.entities),
  );
  return { ...loads, ...limited, routeEstimates, unlistedLoads: {}, removals: {} };
}

const LIMITERS = {
  loads: limitLoads,
  tickets: (feed) => limitFeed(feed, (ticket) => ticket.capturedAt, MAX_STORED_BYTES.tickets),
  messages: (feed) => limitFeed(feed, (message) => message.sentAt, MAX_STORED_BYTES.messages),
};

/**
 * Persists only what the server can send again, in one key, so that rows and their sync cursors
 * are written together. redux-persist overwrites stored state after a failed read, which is why
 * the queue, drafts and pending changes use recordStorage instead.
 */
export function withPersistence(reducer, storage) {
  const sizeLimit = createTransform((slice, name) => LIMITERS[name](slice), null, {
    whitelist: Object.keys(LIMITERS),
  });
  return persistReducer(
    {
      key: 'cache',
      version: 1,
      storage,
      whitelist: ['preferences', 'sessionEndNotice', 'cache', ...Object.keys(LIMITERS)],
      transforms: [sizeLimit],
      // The default of 5 s would replace the cache with an empty one after a slow read.
      timeout: 0,
      writeFailHandler: reportError,
    },
    reducer,
  );
}
