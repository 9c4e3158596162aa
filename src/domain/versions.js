/** True if the server changed the row again after it sent `received`. */
export function isOlderVersion(received, cached) {
  return Date.parse(received.updatedAt) < Date.parse(cached.updatedAt);
}
