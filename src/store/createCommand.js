import { call, race, take } from 'redux-saga/effects';

import { CodedError } from '../services/errors';
import { reportError } from '../services/reportError';
import { sessionEnded } from './auth/slice';

function* runCommand(saga, payload) {
  try {
    return { value: yield call(saga, payload) };
  } catch (error) {
    if (error instanceof CodedError) {
      return { errorCode: error.code };
    }
    reportError(error);
    return { errorCode: 'unexpected_error' };
  }
}

function* runUntilSessionEnds(saga, payload) {
  const { value, ended } = yield race({
    ended: take(sessionEnded.type),
    value: call(saga, payload),
  });
  if (ended) {
    throw new CodedError('session_ended', 'The session ended before the command finished');
  }
  return value;
}

/**
 * Makes a saga dispatchable from a screen. `dispatch(command(payload))` runs it and resolves to
 * `{ value }` or `{ errorCode }`; it never rejects.
 */
export function createCommand(saga) {
  return (payload) =>
    (dispatch, getState, { runSaga }) =>
      runSaga(runCommand, saga, payload).toPromise();
}

/** A command that is cancelled, with its requests, when the session ends. */
export function createSessionCommand(saga) {
  return createCommand((payload) => runUntilSessionEnds(saga, payload));
}
