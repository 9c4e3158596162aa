export const sync = {
  queued: 'En cola',
  markedLoaded: 'Marcada como cargada',
  markedDelivered: 'Marcada como entregada',
  notificationChannel: 'Despacho y tickets',
  newMessages: '%{count} avisos nuevos de despacho',
  ticketFailed: 'No se envió el ticket %{ticketNumber}',
  ticketNeedsAnswer: 'El ticket %{ticketNumber} necesita su respuesta',
  ticketKept: 'Está guardado en este dispositivo. Toque para terminarlo.',
  deletionRefused: 'El ticket %{ticketNumber} ya llegó a despacho',
  deletionRefusedBody: 'No se pudo eliminar y volvió al Historial.',
};
