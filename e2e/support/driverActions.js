import { expect } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';

const HAVE_ENOUGH_DATA = 4;

/** What a driver does in the app. Controls are found by their labels in the device's language. */
export function createDriverActions(page, locale) {
  const text = locale.startsWith('es') ? es : en;

  /** A string `name` must match whole. */
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getInput = (name) => page.getByRole('textbox', { name, exact: true });
  const getHeading = (name) => page.getByRole('heading', { name, exact: true });
  const getTab = (tabKey) => page.getByRole('tab', { name: text.common.tabs[tabKey] });
  const getAlert = (hasText) => page.getByRole('alert').filter({ hasText });
  // Screens under the current one stay in the page, hidden.
  const getText = (content) => page.getByText(content).filter({ visible: true });
  const getLoadCard = (loadNumber) => page.getByRole('button', { name: `${loadNumber},` });
  const getTicketRows = (ticketNumber = '[\\w-]+') =>
    getButton(new RegExp(`^Ticket ${ticketNumber},`));

  const pressButton = (name) => getButton(name).click();

  /** `tabKey` is 'loads', 'newTicket', 'history' or 'settings'. */
  const openTab = (tabKey) => getTab(tabKey).click();

  async function fillInputs(labels, values) {
    for (const [fieldName, value] of Object.entries(values)) {
      await getInput(labels[fieldName]).fill(value);
    }
  }

  async function submitSignIn({ companyCode, username, password }) {
    await fillInputs(text.auth.fields, { companyCode, username, password });
    await pressButton(text.auth.signIn.title);
  }

  async function signIn(driver) {
    await submitSignIn(driver);
    await expect(getHeading(text.common.tabs.loads)).toBeVisible();
  }

  /** `answerKey` is 'confirm', or 'keep' while tickets are queued. */
  async function signOut(answerKey = 'confirm') {
    await openTab('settings');
    await pressButton(text.settings.signOut.action);
    await pressButton(text.settings.signOut[answerKey]);
    await expect(getButton(text.auth.signIn.title)).toBeVisible();
  }

  async function openLoad(loadNumber) {
    await openTab('loads');
    await getLoadCard(loadNumber).click();
  }

  async function openTicket(ticketNumber) {
    await openTab('history');
    await getTicketRows(ticketNumber).click();
  }

  async function pressShutter(photoCount) {
    // In a browser, expo-camera reports that it is ready before the first frame has arrived.
    await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
    for (let photoNumber = 1; photoNumber <= photoCount; photoNumber += 1) {
      await pressButton(text.capture.camera.shutter);
      await expect(getText(new RegExp(`^${photoNumber} \\w+ 5$`))).toBeVisible();
    }
  }

  /** From the camera, to the form. */
  async function takePhotos(photoCount) {
    await pressShutter(photoCount);
    await pressButton(text.capture.next);
  }

  /** `values` has the keys of capture.fields, such as ticketNumber, gross and pickupText. */
  const fillTicketForm = (values) => fillInputs(text.capture.fields, values);

  async function submitTicketForm() {
    await pressButton(text.capture.submit);
    await expect(getAlert(text.sync.queued)).toBeVisible();
    await expect(getButton(text.capture.submit)).toBeHidden();
  }

  /** From the camera, back to the screen that opened it. */
  async function captureTicket({ photoCount = 1, ...values }) {
    await takePhotos(photoCount);
    await fillTicketForm(values);
    await submitTicketForm();
  }

  async function captureLoadTicket(loadNumber, ticket) {
    await openLoad(loadNumber);
    await pressButton(text.loads.detail.captureTicket);
    await captureTicket(ticket);
    await pressButton(text.common.back);
  }

  async function captureUnscheduledTicket(ticket) {
    await openTab('newTicket');
    await captureTicket(ticket);
  }

  /** History must be open. `status` is a ticket status, such as 'queued'. */
  function expectTicketStatus(ticketNumber, status, options) {
    return expect(getTicketRows(ticketNumber)).toContainText(text.common.status[status], options);
  }

  return {
    text,
    getAlert,
    getButton,
    getHeading,
    getInput,
    getLoadCard,
    getTab,
    getText,
    getTicketRows,
    pressButton,
    openTab,
    submitSignIn,
    signIn,
    signOut,
    openLoad,
    openTicket,
    pressShutter,
    takePhotos,
    fillTicketForm,
    submitTicketForm,
    captureTicket,
    captureLoadTicket,
    captureUnscheduledTicket,
    expectTicketStatus,
  };
}
