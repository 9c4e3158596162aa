import { screen } from '@testing-library/react-native';
import { createEnvironment } from '../test/environment';
import { renderApp } from '../test/renderApp';

test('smoke', async () => {
  const env = createEnvironment();
  env.backend.assignLoad();
  const { user, queueTicket, getTicket, relaunch, backend } = await renderApp(env);
  await user.press(screen.getByRole('button', { name: /L-2041/ }));
  expect(screen.getByRole('button', { name: 'Capture Ticket' })).toBeVisible();
  const id = await queueTicket({ photoCount: 3, netTons: 3 });
  expect(getTicket(id).status).toBe('submitted');
  await relaunch();
  console.log(
    backend
      .getRequests()
      .map((r) => r.route)
      .join('\n'),
  );
  expect(screen.getByRole('button', { name: /L-2041/ })).toBeVisible();
});
