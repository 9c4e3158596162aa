const START_MARKER = [0xff, 0xd8];
const END_MARKER = [0xff, 0xd9];

function hasMarker(bytes, marker, offset) {
  return marker.every((byte, index) => bytes[offset + index] === byte);
}

/** False for an empty file, another format such as a Wi-Fi login page, or a truncated JPEG. */
export function isCompleteJpeg(bytes) {
  return (
    hasMarker(bytes, START_MARKER, 0) &&
    hasMarker(bytes, END_MARKER, bytes.length - END_MARKER.length)
  );
}
