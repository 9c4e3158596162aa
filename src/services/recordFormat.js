const FORMAT_VERSION = 1;

export function serializeRecord(record) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...record });
}

/** Returns null when `text` is not JSON, has another format version, or fails `isValid`. */
export function parseRecord(text, isValid) {
  try {
    const { formatVersion, ...record } = JSON.parse(text) ?? {};
    return formatVersion === FORMAT_VERSION && isValid(record) ? record : null;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return null;
    }
    throw error;
  }
}
