import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { BusyOverlay, Button, ConfirmationSheet } from '../../components/ui';
import { useCommand } from '../../hooks';
import { translate } from '../../i18n';
import { signOut } from '../../store/auth/commands';
import { selectHasUnsentLoadStatus } from '../../store/changes/selectors';
import { selectQueueCounts } from '../../store/queue/selectors';
import { showToast } from '../../store/toast/slice';

/** Asks first. Discarding unsent tickets cannot be undone, so that takes a second confirmation. */
export function SignOutButton({ style }) {
  const dispatch = useDispatch();
  const { totalCount: unsentCount } = useSelector(selectQueueCounts);
  const hasUnsentStatus = useSelector(selectHasUnsentLoadStatus);
  const [runSignOut, isSigningOut] = useCommand(signOut);
  const [sheetStep, setSheetStep] = useState(null);

  async function confirmSignOut(discardTickets) {
    setSheetStep(null);
    const { errorCode } = await runSignOut({ discardTickets });
    if (errorCode) {
      dispatch(showToast({ errorCode, tone: 'error' }));
    }
  }

  function createAction(labelKey, variant, onPress) {
    return { label: translate(labelKey), variant, onPress };
  }

  function getMessage(messageKey) {
    const statusNotice = hasUnsentStatus ? ` ${translate('settings.signOut.unsentStatus')}` : '';
    return translate(messageKey) + statusNotice;
  }

  function getSheetProps() {
    if (unsentCount === 0) {
      return {
        title: translate('settings.signOut.title'),
        message: getMessage('settings.signOut.message'),
        actions: [createAction('settings.signOut.confirm', 'danger', () => confirmSignOut(false))],
      };
    }
    const keepAction = createAction('settings.signOut.keep', 'primary', () =>
      confirmSignOut(false),
    );
    if (sheetStep === 'confirmDiscard') {
      return {
        title: translate('settings.signOut.discardTitle', { count: unsentCount }),
        message: translate('settings.signOut.discardMessage'),
        // The order differs from the first step, so that a double tap does not discard.
        actions: [
          createAction('settings.signOut.confirmDiscard', 'danger', () => confirmSignOut(true)),
          keepAction,
        ],
      };
    }
    return {
      title: translate('settings.signOut.queuedTitle', { count: unsentCount }),
      message: getMessage('settings.signOut.queuedMessage'),
      actions: [
        keepAction,
        createAction('settings.signOut.discard', 'danger', () => setSheetStep('confirmDiscard')),
      ],
    };
  }

  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={translate('settings.signOut.action')}
        disabled={isSigningOut}
        onPress={() => setSheetStep('choose')}
        style={style}
      />
      <ConfirmationSheet
        isOpen={sheetStep !== null}
        onClose={() => setSheetStep(null)}
        {...getSheetProps()}
      />
      <BusyOverlay isVisible={isSigningOut} label={translate('settings.signOut.busy')} />
    </>
  );
}
