import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../test/environment';
import { renderOfflineTicket, renderServerTicket } from '../../../test/ticketScreens';
import { selectToken } from '../../store/auth/selectors';

const getPhoto = (size = 'full') =>
  screen.getByTestId(`ticket-photo-${size}`, { includeHiddenElements: true });
const getSource = (size) => getPhoto(size).props.source[0];
const failPhoto = () => fireEvent(getPhoto(), 'error', { nativeEvent: { error: 'Failed' } });

test('requests a server photo with the session token', async () => {
  const { select } = await renderServerTicket();

  expect(getSource().headers).toEqual({ Authorization: `Bearer ${select(selectToken)}` });
});

test('keeps the cache key when the token is renewed', async () => {
  const { setActive } = await renderServerTicket();
  const previousSource = getSource();

  await setActive(false);
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await setActive(true);

  expect(getSource().headers).not.toEqual(previousSource.headers);
  expect(getSource().cacheKey).toBe(previousSource.cacheKey);
});

test('caches the thumbnail and the full photo separately', async () => {
  await renderServerTicket();

  expect(getSource('thumbnail').cacheKey).not.toBe(getSource('full').cacheKey);
});

test('shows the stored file of a queued ticket', async () => {
  const { device } = await renderOfflineTicket();
  const [fileName] = device.photoFiles.keys();

  expect(getSource()).toEqual({ uri: `file:///documents/${fileName}` });
});

test('says that an uncached photo is unavailable offline', async () => {
  const { setOnline } = await renderServerTicket();

  await setOnline(false);
  failPhoto();

  expect(screen.getByText('Photo unavailable offline')).toBeVisible();
});

test('loads a failed photo again after the reconnect', async () => {
  const { setOnline } = await renderServerTicket();
  await setOnline(false);
  failPhoto();

  await setOnline(true);

  expect(getPhoto()).toBeVisible();
});

test('says that a stored file is missing', async () => {
  await renderOfflineTicket();

  failPhoto();

  expect(screen.getByText('This photo is no longer on this device')).toBeVisible();
});
