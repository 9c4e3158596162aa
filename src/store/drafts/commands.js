import { call, getContext, put, select } from 'redux-saga/effects';

import {
  buildTicket,
  createCorrectionDraft,
  createEditDraft,
  createNewDraft,
  getLoadFields,
  hasTicketChanged,
  isSameSource,
} from '../../domain/drafts';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { getPhotoFileName } from '../../domain/photoNames';
import { parseTicketForm } from '../../domain/ticketForm';
import { CodedError } from '../../services/errors';
import { selectDriver } from '../auth/selectors';
import { createSessionCommand } from '../createCommand';
import { callStorage } from '../effects';
import { selectLoadById } from '../loads/selectors';
import { enqueueTicket, getEditableItem } from '../queue/itemSagas';
import { selectQueueItem } from '../queue/selectors';
import { withRecordLock } from '../records';
import { getServerTime } from '../sync/clock';
import { showToast } from '../toast/slice';
import { deleteUnusedPhotos, removeDraft, saveDraft } from './sagas';
import { selectDraft, selectDrafts, selectIsDigitalAllowed } from './selectors';
import { draftChanged, draftCreated, draftPatched } from './slice';

export { updateDraftValues } from './slice';

/** Runs `saga` only while the draft exists, so a second tap on Submit does nothing. */
function createDraftCommand(saga) {
  return createSessionCommand(
    withRecordLock(function* (payload) {
      const draft = yield select(selectDraft, payload.ticketId);
      if (draft) {
        yield call(saga, draft, payload);
      }
    }),
  );
}

function* getExisting(selector, id) {
  const value = yield select(selector, id);
  if (!value) {
    throw new CodedError('not_found', `No load or ticket with id ${id} is on the device`);
  }
  return value;
}

function* getExistingPhotoKeys({ id, photoKeys }) {
  const { photoFiles } = yield getContext('adapters');
  const fileNames = yield call(callStorage, photoFiles.listPhotos);
  return photoKeys.filter((photoKey) => fileNames.includes(getPhotoFileName(id, photoKey)));
}

function* createDraft({ loadId, editTicketId, correctsTicketId }) {
  if (editTicketId) {
    const item = yield call(getEditableItem, editTicketId);
    return createEditDraft(item, yield call(getExistingPhotoKeys, item.ticket));
  }
  const { createUuid } = yield getContext('adapters');
  const ticketId = createUuid();
  if (correctsTicketId) {
    const selectServerTicket = (state, id) => state.tickets.entities[id];
    const original = yield call(getExisting, selectServerTicket, correctsTicketId);
    return createCorrectionDraft({ ticketId, original });
  }
  const load = loadId ? yield call(getExisting, selectLoadById, loadId) : null;
  return createNewDraft({ ticketId, load, driver: yield select(selectDriver) });
}

/** Takes a Draft's `source`, and returns `{ ticketId, isRestored }`. */
export const openDraft = createSessionCommand(
  withRecordLock(function* (source) {
    const drafts = yield select(selectDrafts);
    const savedDraft = drafts.find((draft) => isSameSource(draft.source, source));
    if (savedDraft) {
      yield put(draftPatched({ ticketId: savedDraft.ticketId, isOpen: true }));
      return { ticketId: savedDraft.ticketId, isRestored: savedDraft.isChanged };
    }
    const draft = yield call(createDraft, source);
    yield put(draftCreated(draft));
    return { ticketId: draft.ticketId, isRestored: false };
  }),
);

/** For a form that leaves the screen. What the driver has entered stays as a draft. */
export const closeDraft = createDraftCommand(function* ({ ticketId, isChanged }) {
  yield isChanged ? put(draftPatched({ ticketId, isOpen: false })) : call(removeDraft, ticketId);
});

export const discardDraft = createDraftCommand(({ ticketId }) => removeDraft(ticketId));

/** The material follows the load, unless the driver has typed another. */
export const attachDraftLoad = createDraftCommand(function* (draft, { ticketId, loadId }) {
  const { values } = draft;
  const load = loadId ? yield call(getExisting, selectLoadById, loadId) : null;
  const loadFields = getLoadFields(load, yield select(selectDriver));
  const isMaterialTyped = values.material && values.material !== draft.load?.material;
  const material = isMaterialTyped ? values.material : (load?.material ?? '');
  yield put(draftChanged({ ticketId, ...loadFields, values: { ...values, material } }));
  yield call(saveDraft, ticketId);
});

export const addDraftPhoto = createDraftCommand(function* (draft, { sourceUri }) {
  const { ticketId, photoKeys } = draft;
  if (photoKeys.length >= MAX_PHOTO_COUNT) {
    throw new CodedError('photo_limit_reached', `Draft ${ticketId} has ${photoKeys.length} photos`);
  }
  const { createUuid, photoFiles } = yield getContext('adapters');
  const photoKey = createUuid();
  yield call(callStorage, photoFiles.savePhoto, sourceUri, getPhotoFileName(ticketId, photoKey));

  const isFirstCapture = draft.mode === 'new' && photoKeys.length === 0;
  const capturedAt = isFirstCapture ? yield call(getServerTime) : draft.capturedAt;
  yield put(draftChanged({ ticketId, capturedAt, photoKeys: [...photoKeys, photoKey] }));
  yield call(saveDraft, ticketId);
});

export const removeDraftPhoto = createDraftCommand(function* (draft, { ticketId, photoKey }) {
  const photoKeys = draft.photoKeys.filter((key) => key !== photoKey);
  yield put(draftChanged({ ticketId, photoKeys }));
  yield call(saveDraft, ticketId);
  yield call(deleteUnusedPhotos, ticketId, [photoKey]);
});

/** Resolves, and shows "Queued", only after the queue record is on disk. */
export const submitDraft = createDraftCommand(function* (draft, { ticketId }) {
  const { errors, ticketFields } = parseTicketForm(draft.values, {
    photoCount: draft.photoKeys.length,
    isScheduled: draft.load !== null,
    isDigitalAllowed: yield select(selectIsDigitalAllowed, ticketId),
  });
  if (!ticketFields) {
    throw new CodedError('invalid_form', `Invalid fields: ${Object.keys(errors).join(', ')}`);
  }

  const ticket = buildTicket(draft, ticketFields, yield call(getServerTime));
  const queuedTicket = (yield select(selectQueueItem, ticketId))?.ticket;
  // Without a change the revision stays, so that it cannot conflict with the server's copy.
  const isUnchanged = queuedTicket && !hasTicketChanged(queuedTicket, ticket);
  yield call(enqueueTicket, isUnchanged ? queuedTicket : ticket);

  yield call(removeDraft, ticketId);
  yield call(deleteUnusedPhotos, ticketId, queuedTicket?.photoKeys ?? []);
  yield put(showToast({ textKey: 'sync.queued', tone: 'success' }));
});
