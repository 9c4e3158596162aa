export const sync = {
  queued: 'En cola',
  markedLoaded: 'Camión cargado',
  markedDelivered: 'Carga entregada',
  notificationChannel: 'Despacho y tickets',
  newMessages: '%{count} avisos nuevos de despacho',
  ticketFailed: 'No se envió el ticket %{ticketNumber}',
  ticketNeedsAnswer: 'El ticket %{ticketNumber} necesita su respuesta',
  ticketKept: 'Está guardado en este dispositivo. Toque para terminarlo.',
  signedOut: 'Se cerró su sesión',
  signInToSend: {
    one: 'Vuelva a iniciar sesión para enviar su ticket guardado.',
    other: 'Vuelva a iniciar sesión para enviar sus %{count} tickets guardados.',
  },
  deletionRefused: 'El ticket %{ticketNumber} ya llegó a despacho',
  deletionRefusedBody: 'No se pudo eliminar y volvió al Historial.',
};
