const SEPARATOR = '_';
const EXTENSION = '.jpg';

/** The name holds the ticket id, so the photos of an unreadable record can still be found. */
export function getPhotoFileName(ticketId, photoKey) {
  return `${ticketId}${SEPARATOR}${photoKey}${EXTENSION}`;
}

export function parsePhotoFileName(fileName) {
  const [ticketId, photoKey] = fileName.replace(EXTENSION, '').split(SEPARATOR);
  return { ticketId, photoKey };
}
