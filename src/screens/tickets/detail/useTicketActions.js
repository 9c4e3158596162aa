import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { translate } from '../../../i18n';
import { ROUTES } from '../../../navigation/routeNames';
import {
  confirmDuplicate,
  deleteTicket,
  discardChanges,
  retryTicket,
  sendAsCorrection,
} from '../../../store/queue/commands';
import { showToast } from '../../../store/toast/slice';

const CONFIRMATION_TEXT_KEYS = {
  delete: {
    title: 'tickets.confirm.deleteTitle',
    message: 'tickets.confirm.deleteMessage',
    action: 'tickets.confirm.delete',
  },
  discardChanges: {
    title: 'tickets.confirm.discardTitle',
    message: 'tickets.confirm.discardMessage',
    action: 'tickets.confirm.discard',
  },
};

/**
 * Returns the Button props of each action in getTicketActionNames, and the props of the open
 * ConfirmationSheet. `isRemoving` is true once an action starts to remove this ticket id.
 */
export function useTicketActions({ ticketId, onShowTicket, onDeleted }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [confirmationName, setConfirmationName] = useState(null);
  const [isRemoving, setIsRemoving] = useState(false);

  async function runCommand(createCommand, onSuccess) {
    const { value, errorCode } = await dispatch(createCommand({ ticketId }));
    if (errorCode) {
      setIsRemoving(false);
      dispatch(showToast({ errorCode, tone: 'error' }));
    } else {
      onSuccess?.(value);
    }
  }

  function runRemovingCommand(createCommand, onSuccess) {
    setIsRemoving(true);
    runCommand(createCommand, onSuccess);
  }

  // Without signal an attempt can fail before its Uploading status is visible.
  function showAttemptToast() {
    dispatch(showToast({ textKey: 'tickets.action.attemptStarted', tone: 'info' }));
  }

  function createButtonProps(labelKey, icon, onPress) {
    return { label: translate(labelKey), icon, onPress, disabled: isRemoving };
  }

  function createDestructiveButtonProps(labelKey, icon, actionName) {
    const openConfirmation = () => setConfirmationName(actionName);
    return { ...createButtonProps(labelKey, icon, openConfirmation), variant: 'danger' };
  }

  const openEdit = () => navigation.navigate(ROUTES.TICKET_CAPTURE, { editTicketId: ticketId });
  const openCorrection = () =>
    navigation.navigate(ROUTES.TICKET_CAPTURE, { correctsTicketId: ticketId });

  const buttonProps = {
    edit: createButtonProps('tickets.action.edit', 'create-outline', openEdit),
    finishEdit: createButtonProps('tickets.action.finishEdit', 'create-outline', openEdit),
    correct: createButtonProps('tickets.action.correct', 'copy-outline', openCorrection),
    sendCorrection: createButtonProps(
      'tickets.action.sendCorrection',
      'copy-outline',
      openCorrection,
    ),
    retry: createButtonProps('tickets.action.retry', 'refresh', () =>
      runCommand(retryTicket, showAttemptToast),
    ),
    sendAnyway: createButtonProps('tickets.action.sendAnyway', 'send-outline', () =>
      runCommand(confirmDuplicate),
    ),
    sendAsCorrection: createButtonProps('tickets.action.sendAsCorrection', 'send-outline', () =>
      runRemovingCommand(sendAsCorrection, onShowTicket),
    ),
    delete: createDestructiveButtonProps('tickets.action.delete', 'trash-outline', 'delete'),
    discardChanges: createDestructiveButtonProps(
      'tickets.action.discardChanges',
      'arrow-undo-outline',
      'discardChanges',
    ),
  };

  function runConfirmedAction() {
    setConfirmationName(null);
    if (confirmationName === 'delete') {
      runRemovingCommand(deleteTicket, onDeleted);
    } else {
      runCommand(discardChanges);
    }
  }

  const textKeys = CONFIRMATION_TEXT_KEYS[confirmationName];
  const confirmationProps = textKeys && {
    title: translate(textKeys.title),
    message: translate(textKeys.message),
    actions: [
      { label: translate(textKeys.action), variant: 'danger', onPress: runConfirmedAction },
    ],
    onClose: () => setConfirmationName(null),
  };

  return { buttonProps, confirmationProps, isRemoving };
}
