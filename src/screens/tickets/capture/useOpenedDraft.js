import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { closeDraft, openDraft } from '../../../store/drafts/commands';
import { selectDraft } from '../../../store/drafts/selectors';

/**
 * Keeps the draft for the route's parameters open while the screen is mounted. After Submit or
 * Discard, `isFinished` is true and `draft` keeps its last content for the exit transition.
 */
export function useOpenedDraft({ loadId, editTicketId, correctsTicketId }) {
  const dispatch = useDispatch();
  const [{ value: opened, errorCode }, setOpenResult] = useState({});
  const storedDraft = useSelector((state) => opened && selectDraft(state, opened.ticketId));
  const [lastDraft, setLastDraft] = useState();

  if (storedDraft && storedDraft !== lastDraft) setLastDraft(storedDraft);

  useEffect(() => {
    const openPromise = dispatch(openDraft({ loadId, editTicketId, correctsTicketId }));
    openPromise.then(setOpenResult);

    return () => {
      openPromise.then(({ value }) => value && dispatch(closeDraft({ ticketId: value.ticketId })));
    };
  }, [dispatch, loadId, editTicketId, correctsTicketId]);

  return {
    draft: storedDraft ?? lastDraft,
    isRestored: Boolean(opened?.isRestored),
    isFinished: Boolean(lastDraft) && !storedDraft,
    errorCode,
  };
}
