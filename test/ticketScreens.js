import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Renders the app. Its `press(role, name)` also waits until what the press started has settled. */
export async function renderAppWithPress(environment) {
  const app = await renderApp(environment);
  async function press(role, name) {
    await app.user.press(screen.getByRole(role, { name }));
    await app.advanceTime();
  }
  return { ...app, press };
}

export async function renderHistory(environment) {
  const app = await renderAppWithPress(environment);
  await app.press('tab', /^Histor/);
  return app;
}

/** Opens the first History row whose accessible name matches `rowName`. */
export async function renderTicketDetail(environment, rowName = /^Ticket /) {
  const app = await renderHistory(environment);
  await app.user.press(screen.getAllByRole('button', { name: rowName })[0]);
  await app.advanceTime();
  return app;
}

/** The ticket numbers of the rendered rows, in list order. */
export function getListedTicketNumbers() {
  return screen
    .queryAllByLabelText(/^Ticket \S+, /)
    .map((row) => row.props.accessibilityLabel.match(/^Ticket (\S+),/)[1]);
}

export async function searchHistory({ user, press, advanceTime }, text) {
  await press('button', 'Search tickets');
  await user.type(screen.getByLabelText('Ticket or load number'), text);
  await advanceTime(300);
  await advanceTime();
}
