import { DRIVERS, PASSWORD } from '../../dev/seed/seedData';
import { createTextPattern } from './tourContext';

/** Each list while it loads, after its first load has failed, and when it is empty. */
export async function tourListStates({ app, text, apiBaseUrl, company, device, page, visit }) {
  const listUrlPattern = new RegExp(`^${apiBaseUrl}/(loads|tickets|messages)`);
  const { list } = text.loads;
  const { history } = text.tickets;
  const lists = [
    { name: 'loads', titles: list, openList: () => app.openTab('loads') },
    { name: 'history', titles: history, openList: () => app.openTab('history') },
    { name: 'notifications', titles: text.messages, openList: app.openNotifications },
  ];

  async function visitLists(stateName, getLocator) {
    for (const { name, titles, openList } of lists) {
      await device.launchApp();
      await openList();
      await visit(`${name}-${stateName}`, getLocator(titles));
    }
  }

  await page.route(listUrlPattern, () => {});
  await app.signIn(await company.addDriver());
  await visitLists('skeleton', () => page.getByRole('progressbar', { name: text.common.loading }));

  device.expectRequestFailure(/ERR_CONNECTION_RESET/);
  await page.route(listUrlPattern, (route) => route.abort('connectionreset'));
  await visitLists('failed', (titles) => app.getHeading(titles.failedTitle));

  await page.unroute(listUrlPattern);
  await visitLists('empty', (titles) => app.getHeading(titles.emptyTitle));
}

export async function tourLoadStates({ app, text, company, device, page, visit }) {
  const { detail, list, route } = text.loads;
  await app.signInToWorkday();
  const { dispatch } = company;
  const drivers = await dispatch.listDrivers();
  const findDriver = ({ username }) => drivers.find((driver) => driver.username === username);
  const findLoad = async (loadNumber) => (await dispatch.listLoads({ loadNumber }))[0];

  await app.openLoad('L-2042');
  await visit('load-assigned', app.getButton(detail.markLoaded));
  await device.goOffline();
  await app.pressButton(detail.markLoaded);
  await visit('load-waiting-to-sync', app.getText(detail.waitingToSync));
  await app.pressButton(detail.markDelivered);
  await device.goOnline();
  await visit('load-delivered', app.getText(detail.noTicketMessage));
  await app.closeDetail();
  await app.pressButton(createTextPattern(list.deliveredLoads.other));
  await visit('loads-delivered', app.getText(list.noTicketYet));

  await device.launchApp();
  const { id: loadId } = await findLoad('L-2043');
  for (const ticketNumber of ['448301', '448322']) {
    const driver = { ...DRIVERS.withLoads, ...company, password: PASSWORD };
    await company.addTicket(driver, { loadId, ticketNumber, netTons: 22.4 });
  }
  await app.openLoad('L-2043');
  await visit('load-without-route', app.getText(route.unavailable));
  await visit('load-progress', app.getTicketRows('448301'));
  await dispatch.updateLoad(loadId, { driverId: findDriver(DRIVERS.withoutLoads).id });
  await visit('load-reassigned', app.getText(detail.reassignedTitle));
  await app.closeDetail();

  await app.openLoad('L-2041');
  const cancellation = { status: 'cancelled', cancelReason: 'Rain delay at the site.' };
  await dispatch.updateLoad((await findLoad('L-2041')).id, cancellation);
  await visit('load-cancelled', app.getText(detail.cancelledTitle));
  await app.closeDetail();

  await app.openNotifications();
  await visit('notifications-load-gone', app.getText(text.messages.loadCancelledSince));
  await app.pressButton(text.common.back);

  const { history } = text.tickets;
  await app.openTab('history');
  await page.getByRole('radio', { name: text.common.status.failed }).click();
  await visit('history-empty-filter', app.getHeading(history.emptyFilter.failed));
  await app.pressButton(history.showAll);
  await app.pressButton(history.openSearch);
  await app.getInput(history.searchLabel).fill('999');
  await visit('history-no-match', app.getButton(history.clearSearch));
  await app.getInput(history.searchLabel).fill('4478');
  await visit('history-search', app.getTicketRows('447871'));
  await app.getTicketRows('447871').click();
  await visit('ticket-approved', app.getText(text.tickets.notice.approvedTitle));
}
