import { getDirectionsUrl } from './mapsUrls';

const QUARRY = { name: 'Quarry', address: '4100 Quarry Rd', lat: 30.6333, lng: -97.677 };
const JOB_SITE = { name: 'Gate B', address: '18200 W Hwy 29', lat: 30.665, lng: -97.9225 };
const SITE_WITHOUT_COORDINATES = {
  name: 'Yard',
  address: 'Lot #4, Smith & Peña Rd (rear)',
  lat: null,
  lng: null,
};

test.each([
  ['ios', 'https://maps.apple.com/?daddr=30.6333,-97.677&dirflg=d'],
  ['android', 'geo:0,0?q=30.6333,-97.677'],
])('routes to one site on %s', (platform, expectedUrl) => {
  expect(getDirectionsUrl({ platform, destination: QUARRY })).toBe(expectedUrl);
});

test.each([
  ['ios', 'https://maps.apple.com/?saddr=30.6333,-97.677&daddr=30.665,-97.9225&dirflg=d'],
  [
    'android',
    'https://www.google.com/maps/dir/?api=1&origin=30.6333,-97.677&destination=30.665,-97.9225&travelmode=driving',
  ],
])('routes from an origin to a destination on %s', (platform, expectedUrl) => {
  expect(getDirectionsUrl({ platform, origin: QUARRY, destination: JOB_SITE })).toBe(expectedUrl);
});

test('encodes an address that holds URL delimiters', () => {
  expect(getDirectionsUrl({ platform: 'android', destination: SITE_WITHOUT_COORDINATES })).toBe(
    'geo:0,0?q=Lot%20%234%2C%20Smith%20%26%20Pe%C3%B1a%20Rd%20%28rear%29',
  );
});

test('keeps an origin address apart from the destination', () => {
  const url = new URL(
    getDirectionsUrl({ platform: 'ios', origin: SITE_WITHOUT_COORDINATES, destination: JOB_SITE }),
  );

  expect(Object.fromEntries(url.searchParams)).toEqual({
    saddr: SITE_WITHOUT_COORDINATES.address,
    daddr: '30.665,-97.9225',
    dirflg: 'd',
  });
});

test.each([
  [0, 100, '0,100'],
  [1e-7, -90, '0,-90'],
  [10.000001, 20.5, '10.000001,20.5'],
])('writes the coordinates %p, %p as plain decimals', (lat, lng, expectedQuery) => {
  expect(getDirectionsUrl({ platform: 'android', destination: { ...QUARRY, lat, lng } })).toBe(
    `geo:0,0?q=${expectedQuery}`,
  );
});

test('uses the name of a site that has no coordinates and no address', () => {
  const destination = { ...SITE_WITHOUT_COORDINATES, address: '' };

  expect(getDirectionsUrl({ platform: 'android', destination })).toBe('geo:0,0?q=Yard');
});
