import { call, put, select } from 'redux-saga/effects';

import { createSessionCommand } from '../createCommand';
import { removeRecord, withRecordLock } from '../records';
import { selectIsUndoable } from './selectors';
import { changeRemoved } from './slice';

export const undoChange = createSessionCommand(
  withRecordLock(function* ({ changeId }) {
    if (yield select(selectIsUndoable, changeId)) {
      yield call(removeRecord, 'change', changeId);
      yield put(changeRemoved(changeId));
    }
  }),
);
