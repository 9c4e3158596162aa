import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { showToast } from '../store/toast/slice';

/** Returns a function that dispatches a command, and shows a toast for its `errorCode`. */
export function useDispatchWithErrorToast() {
  const dispatch = useDispatch();

  return useCallback(
    async (command) => {
      const { errorCode } = await dispatch(command);
      if (errorCode) {
        dispatch(showToast({ errorCode, tone: 'error' }));
      }
    },
    [dispatch],
  );
}
