// Six decimals resolve about 0.1 m. toFixed ignores the locale and never writes an exponent.
function formatCoordinate(degrees) {
  return degrees.toFixed(6).replace(/\.?0+$/, '');
}

export function hasCoordinates(site) {
  return Number.isFinite(site.lat) && Number.isFinite(site.lng);
}

function encodeSite(site) {
  if (hasCoordinates(site)) {
    return `${formatCoordinate(site.lat)},${formatCoordinate(site.lng)}`;
  }
  // In a geo: query, parentheses delimit a label, and encodeURIComponent leaves them as they are.
  return encodeURIComponent(site.address || site.name)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}

/**
 * Returns the URL that opens driving directions in the device's maps app.
 * Without `origin`, the route starts at the device's position.
 */
export function getDirectionsUrl({ platform, origin, destination }) {
  if (platform === 'ios') {
    const originParameter = origin ? `saddr=${encodeSite(origin)}&` : '';
    return `https://maps.apple.com/?${originParameter}daddr=${encodeSite(destination)}&dirflg=d`;
  }
  // geo: lets the driver choose any maps app, but it cannot carry an origin.
  return origin
    ? `https://www.google.com/maps/dir/?api=1&origin=${encodeSite(origin)}&destination=${encodeSite(destination)}&travelmode=driving`
    : `geo:0,0?q=${encodeSite(destination)}`;
}
