import { useDispatch } from 'react-redux';

import { useServices } from '../../../hooks';
import { showToast } from '../../../store/toast/slice';

/** Returns a function that opens a URL, and toasts `failureTextKey` if no app handles it. */
export function useExternalLink(failureTextKey) {
  const dispatch = useDispatch();
  const { adapters } = useServices();

  return async function openUrl(url) {
    try {
      await adapters.linking.openUrl(url);
    } catch {
      dispatch(showToast({ textKey: failureTextKey, tone: 'error' }));
    }
  };
}
