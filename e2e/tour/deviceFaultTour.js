const FAULT_MESSAGE = 'Injected device fault';

/** Runs in the page. Makes every read of the property throw, until the next launch. */
function breakProperty({ className, propertyName, message }) {
  const { prototype } = className.split('.').reduce((scope, name) => scope[name], window);
  Object.defineProperty(prototype, propertyName, {
    get() {
      throw new Error(message);
    },
  });
}

export async function tourDeviceFaults({ app, text, company, device, page, visit }) {
  const { camera, photoErrors } = text.capture;
  const createFault = (className, propertyName) => ({
    className,
    propertyName,
    message: FAULT_MESSAGE,
  });
  device.expectConsoleError(new RegExp(FAULT_MESSAGE));
  await app.signIn(await company.addDriver());

  await app.openTab('newTicket');
  await app.pressShutter(1);
  await page.evaluate(breakProperty, createFault('Cache', 'put'));
  await app.pressButton(camera.shutter);
  await visit('camera-storage-full', app.getAlert(photoErrors.storageFull));
  await page.evaluate(breakProperty, createFault('HTMLCanvasElement', 'getContext'));
  await app.pressButton(camera.shutter);
  await visit('camera-capture-error', app.getAlert(photoErrors.captureFailed));

  await device.launchApp();
  await app.openTab('loads');
  await page.evaluate(breakProperty, createFault('Intl.DateTimeFormat', 'format'));
  await app.openTab('settings');
  await visit('crash', app.getHeading(text.common.crash.title));

  await page.addInitScript(breakProperty, createFault('Storage', 'getItem'));
  await device.launchApp();
  await visit('storage-unreadable', app.getHeading(text.common.storageUnreadable.title));
}
