export const sync = {
  queued: 'Queued',
  markedLoaded: 'Marked loaded',
  markedDelivered: 'Marked delivered',
  notificationChannel: 'Dispatch and tickets',
  newMessages: '%{count} new updates from dispatch',
  ticketFailed: 'Ticket %{ticketNumber} was not sent',
  ticketNeedsAnswer: 'Ticket %{ticketNumber} needs your answer',
  ticketKept: 'It is saved on this device. Tap to finish it.',
  signedOut: 'You were signed out',
  signInToSend: {
    one: 'Sign in again to send your saved ticket.',
    other: 'Sign in again to send your %{count} saved tickets.',
  },
  deletionRefused: 'Ticket %{ticketNumber} already reached dispatch',
  deletionRefusedBody: 'It could not be deleted, and is back in History.',
};
