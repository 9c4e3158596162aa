import { ConfirmationSheet } from '../../../components/ui';
import { translate } from '../../../i18n';

const NEW_TICKET_KEYS = {
  title: 'capture.discard.title',
  message: 'capture.discard.message',
  confirm: 'capture.discard.confirm',
};
const EXISTING_TICKET_KEYS = {
  title: 'capture.discard.changesTitle',
  message: 'capture.discard.changesMessage',
  confirm: 'capture.discard.changesConfirm',
};

export function DiscardSheet({ mode, isOpen, onDiscard, onClose }) {
  if (!isOpen) return null;

  const keys = mode === 'new' ? NEW_TICKET_KEYS : EXISTING_TICKET_KEYS;
  return (
    <ConfirmationSheet
      isOpen
      title={translate(keys.title)}
      message={translate(keys.message)}
      actions={[{ label: translate(keys.confirm), variant: 'danger', onPress: onDiscard }]}
      cancelLabel={translate('capture.discard.cancel')}
      onClose={onClose}
    />
  );
}
