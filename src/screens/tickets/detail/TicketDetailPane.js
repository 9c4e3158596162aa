import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getTicketName } from '../../../components/tickets/ticketText';
import {
  BottomActionBar,
  Button,
  ButtonRow,
  ConfirmationSheet,
  ScreenContainer,
  StatusIndicator,
  TitleBar,
} from '../../../components/ui';
import { getTicketActionNames } from '../../../domain/ticketActions';
import { useIsLargeText, useIsNarrowLayout } from '../../../hooks';
import { translate } from '../../../i18n';
import { selectTicketById } from '../../../store/tickets/selectors';
import { SPACING } from '../../../theme';
import { CorrectionLinks } from './CorrectionLinks';
import { PhotoPager } from './PhotoPager';
import { SignatureCard } from './SignatureCard';
import { TicketNotice } from './TicketNotice';
import { TicketSummaryCard } from './TicketSummaryCard';
import { UncachedTicket } from './UncachedTicket';
import { useTicketActions } from './useTicketActions';

/** One ticket with its actions: a whole screen on a phone, and History's detail pane on a tablet. */
export function TicketDetailPane({ ticketId, onBack, onShowTicket, onDeleted }) {
  const ticket = useSelector((state) => selectTicketById(state, ticketId));
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const { buttonProps, confirmationProps, isRemoving } = useTicketActions({
    ticketId,
    onShowTicket,
    onDeleted,
  });

  if (!ticket) {
    return (
      <ScreenContainer
        header={<TitleBar title={translate('tickets.detail.title')} onBack={onBack} />}
      >
        {!isRemoving && <UncachedTicket ticketId={ticketId} />}
      </ScreenContainer>
    );
  }

  const { primary, secondary = [], inline } = getTicketActionNames(ticket);
  const secondaryButtons = secondary.length > 0 && (
    <ButtonRow isProportional>
      {secondary.map((name) => (
        <Button
          key={name}
          variant="tonal"
          isCompact
          {...buttonProps[name]}
          {...(isNarrow && { icon: null })}
        />
      ))}
    </ButtonRow>
  );

  const header = (
    <TitleBar
      title={ticket.ticketNumber ? translate('tickets.detail.title') : getTicketName(ticket)}
      titleNumber={ticket.ticketNumber}
      trailing={<StatusIndicator status={ticket.status} />}
      onBack={onBack}
    />
  );

  // Delete lies where its confirmation has Cancel, so that a double tap deletes nothing.
  // With large text the stacked buttons would fill the screen, so the secondary ones scroll.
  const footer = primary && (
    <BottomActionBar>
      <Button {...buttonProps[primary]} />
      {!isLargeText && secondaryButtons}
    </BottomActionBar>
  );

  return (
    <ScreenContainer header={header} footer={footer}>
      <TicketNotice ticket={ticket} />
      {isLargeText && secondaryButtons}
      <CorrectionLinks ticket={ticket} onShowTicket={onShowTicket} />
      {ticket.photoKeys.length > 0 && <PhotoPager ticket={ticket} />}
      {ticket.digital && <SignatureCard signatureName={ticket.signatureName} />}
      {ticket.errorCode !== 'record_unreadable' && <TicketSummaryCard ticket={ticket} />}
      {inline && <Button variant="text" style={styles.inlineButton} {...buttonProps[inline]} />}
      {/* A ticket that the server has accepted meanwhile can no longer be deleted. */}
      {ticket.isLocal && confirmationProps && <ConfirmationSheet isOpen {...confirmationProps} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  inlineButton: { alignSelf: 'center', paddingHorizontal: SPACING.lg },
});
