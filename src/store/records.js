import { getContext, select, call } from 'redux-saga/effects';

import { getPhotoFileName } from '../domain/photoNames';
import { selectDriver } from './auth/selectors';
import { callOptional, callStorage, withLock } from './effects';

/** Serializes everything that reads a draft or queue item, awaits storage and then changes it. */
export function withRecordLock(saga) {
  return (...args) => withLock('records', saga, ...args);
}

export function* writeRecord(kind, id, record) {
  const recordStorage = yield getContext('recordStorage');
  const driver = yield select(selectDriver);
  yield call(callStorage, recordStorage.writeRecord, { kind, driverId: driver.id, id }, record);
}

export function* removeRecord(kind, id) {
  const recordStorage = yield getContext('recordStorage');
  const driver = yield select(selectDriver);
  yield call(callStorage, recordStorage.removeRecord, { kind, driverId: driver.id, id });
}

/** A file that cannot be deleted now is found as an orphan when the next session starts. */
export function* deletePhotos(ticketId, photoKeys) {
  const { photoFiles } = yield getContext('adapters');
  for (const photoKey of photoKeys) {
    yield call(callOptional, photoFiles.deletePhoto, getPhotoFileName(ticketId, photoKey));
  }
}
