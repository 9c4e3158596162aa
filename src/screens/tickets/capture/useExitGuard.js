import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDispatchWithErrorToast } from '../../../hooks';
import { discardDraft } from '../../../store/drafts/commands';

/**
 * Intercepts every exit (Close, Android's back button, the iOS swipe) from a changed draft until
 * the driver confirms, and leaves the screen once the draft is finished. While `onBack` is set,
 * an exit calls it instead.
 */
export function useExitGuard({ draft, isFinished, onBack }) {
  const dispatchWithErrorToast = useDispatchWithErrorToast();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [interceptedAction, setInterceptedAction] = useState(null);
  const confirmedActionRef = useRef(null);

  usePreventRemove(!isFinished && (draft.isChanged || Boolean(onBack)), ({ data }) => {
    if (onBack) {
      onBack();
    } else {
      Keyboard.dismiss();
      setInterceptedAction(data.action);
    }
  });

  useEffect(() => {
    // A second capture screen on top of this one can finish the same draft.
    if (!isFinished || !isFocused) return;
    if (confirmedActionRef.current) {
      navigation.dispatch(confirmedActionRef.current);
    } else {
      navigation.goBack();
    }
  }, [isFinished, isFocused, navigation]);

  function confirmExit() {
    confirmedActionRef.current = interceptedAction;
    setInterceptedAction(null);
    dispatchWithErrorToast(discardDraft({ ticketId: draft.ticketId }));
  }

  return {
    isConfirming: interceptedAction !== null,
    confirmExit,
    cancelExit: () => setInterceptedAction(null),
  };
}
