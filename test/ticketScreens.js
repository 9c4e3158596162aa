import { screen } from '@testing-library/react-native';

import { createEnvironment, launchOffline } from './environment';
import { renderApp } from './renderApp';

export async function renderHistory(environment) {
  const app = await renderApp(environment);
  await app.press(/^Histor/, 'tab');
  return app;
}

/** Opens the first History row whose accessible name matches `rowName`. */
export async function renderTicketDetail(environment, rowName = /^Ticket /) {
  const app = await renderHistory(environment);
  await app.user.press(screen.getAllByRole('button', { name: rowName })[0]);
  await app.advanceTime();
  return app;
}

export function renderServerTicket(ticketFields) {
  const environment = createEnvironment();
  environment.backend.addTicket(ticketFields);
  return renderTicketDetail(environment);
}

export async function renderOfflineTicket() {
  const environment = await launchOffline();
  const ticketId = await environment.queueTicket();
  return { ...(await renderTicketDetail(environment)), ticketId };
}

/** The ticket numbers of the rendered rows, in list order. */
export function getListedTicketNumbers() {
  return screen
    .queryAllByLabelText(/^Ticket \S+, /)
    .map((row) => row.props.accessibilityLabel.match(/^Ticket (\S+),/)[1]);
}

export async function searchHistory({ user, press, advanceTime }, text) {
  await press('Search tickets');
  await user.type(screen.getByLabelText('Ticket or load number'), text);
  await advanceTime(300);
  await advanceTime();
}
