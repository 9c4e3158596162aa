import { en } from '../src/i18n/en';
import { es } from '../src/i18n/es';
import { expect, test } from './support/fixtures';

function listStrings(translations) {
  return typeof translations === 'string'
    ? [translations]
    : Object.values(translations).flatMap(listStrings);
}

const SPANISH_STRINGS = new Set(listStrings(es));
const ENGLISH_ONLY_STRINGS = new Set(listStrings(en).filter((text) => !SPANISH_STRINGS.has(text)));

/** Returns each text line and accessibility label on the page that is English or a missing key. */
async function listUntranslatedLabels(page) {
  const labels = await page
    .locator('#root')
    .evaluate((root) => [
      ...root.innerText.split('\n'),
      ...[...root.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
    ]);
  return labels.filter((label) => ENGLISH_ONLY_STRINGS.has(label) || label.includes('[missing'));
}

test.use({ locale: 'es-US' });

test('on a Spanish device, every screen is in Spanish', async ({ app, company, driver, page }) => {
  async function expectSpanishScreen(heading) {
    await expect(app.getHeading(heading)).toBeVisible();
    expect(await listUntranslatedLabels(page), `labels on "${heading}"`).toEqual([]);
  }

  await company.assignLoad(driver);
  await expectSpanishScreen('Iniciar sesión');
  await app.signIn(driver);
  await expect(app.getLoadCard('L-2041')).toBeVisible();
  await expectSpanishScreen('Cargas');

  await app.pressButton(/^Notificaciones/);
  await expect(app.getText('Nueva carga L-2041')).toBeVisible();
  await expectSpanishScreen('Notificaciones');
  await app.pressButton(es.common.back);

  await app.openLoad('L-2041');
  await expectSpanishScreen('Carga L-2041');
  await app.pressButton('Capturar ticket');
  await expectSpanishScreen('Capturar ticket');
  await app.takePhotos(1);
  await app.fillTicketForm({ ticketNumber: 'T-100' });
  await expectSpanishScreen('Capturar ticket');
  await app.submitTicketForm();
  await app.pressButton(es.common.back);

  await app.openTab('settings');
  await expectSpanishScreen('Ajustes');
  await app.openTab('history');
  await app.expectTicketStatus('T-100', 'submitted');
  await expectSpanishScreen('Historial');
  await app.openTicket('T-100');
  await expectSpanishScreen('Ticket T-100');
});
