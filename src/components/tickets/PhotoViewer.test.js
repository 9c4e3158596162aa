import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderServerTicket } from '../../../test/ticketScreens';

const ANIMATION_TIME_MS = 300;
const VIEWPORT_CENTER = { x: 195, y: 422 };

async function renderViewer(photoNumber = 1) {
  const app = await renderServerTicket({ photoKeys: ['first', 'second'] });
  await app.press(`Enlarge photo ${photoNumber} of 2`);

  const fireGesture = (testId, events) =>
    app.perform(() => fireGestureHandler(getByGestureTestId(testId), events), ANIMATION_TIME_MS);

  return {
    ...app,
    doubleTap: () => fireGesture('photo-double-tap', [{ state: State.ACTIVE, ...VIEWPORT_CENTER }]),
    pinch: (scale) =>
      fireGesture(
        'photo-pinch',
        [1, 1, scale].map((value) => ({ scale: value, focalX: 195, focalY: 422 })),
      ),
    pan: (translationX) =>
      fireGesture('photo-pan', [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX: 0 },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX, velocityX: 0 },
      ]),
  };
}

function getTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoomed-photo')).transform);
}

const getTitle = () => screen.getByRole('heading', { name: /^Photo \d/ });

test('opens on the pressed photo', async () => {
  await renderViewer(2);

  expect(getTitle()).toHaveTextContent('Photo 2 of 2');
});

test('zooms with the Zoom in button', async () => {
  const { press, advanceTime } = await renderViewer();

  await press('Zoom in');
  await advanceTime(ANIMATION_TIME_MS);

  expect(getTransform().scale).toBe(2);
});

test('zooms with a pinch', async () => {
  const { pinch } = await renderViewer();

  await pinch(2.5);

  expect(getTransform().scale).toBe(2.5);
});

test('toggles the zoom with a double tap', async () => {
  const { doubleTap } = await renderViewer();

  await doubleTap();
  expect(getTransform().scale).toBe(3);
  await doubleTap();

  expect(getTransform().scale).toBe(1);
});

test('shows the next photo after a swipe', async () => {
  const { pan } = await renderViewer();

  await pan(-120);

  expect(getTitle()).toHaveTextContent('Photo 2 of 2');
});

test('stays on the first photo after a swipe backwards', async () => {
  const { pan } = await renderViewer();

  await pan(120);

  expect(getTitle()).toHaveTextContent('Photo 1 of 2');
});

test('pans a zoomed photo instead of paging', async () => {
  const { doubleTap, pan } = await renderViewer();
  await doubleTap();

  await pan(-120);

  expect(getTransform().translateX).toBe(-120);
  expect(getTitle()).toHaveTextContent('Photo 1 of 2');
});

test('resets the zoom for the next photo', async () => {
  const { doubleTap, press } = await renderViewer();
  await doubleTap();

  await press('Next photo');

  expect(getTransform().scale).toBe(1);
});

test('closes with the close button', async () => {
  const { press } = await renderViewer();

  await press('Close photo');

  expect(screen.queryByTestId('zoomed-photo')).toBeNull();
});
