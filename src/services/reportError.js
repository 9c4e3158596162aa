/** Writes a failure to the device log. */
export function reportError(error) {
  console.warn(error);
}
