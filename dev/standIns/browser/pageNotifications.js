import { createListenerSet } from '../../../src/adapters/listenerSet';

// Set this localStorage key to "denied" to try the app without notification permission.
const PERMISSION_KEY = 'notificationPermission';
const DISPLAY_DURATION_MS = 8000;

const TRAY_STYLE = `position: fixed; z-index: 10000; top: max(8px, env(safe-area-inset-top));
  left: 8px; right: 8px; max-width: 420px; margin: auto; display: grid; gap: 8px`;
const BANNER_STYLE = `padding: 12px 16px; border: 0; border-radius: 16px; text-align: left;
  background: #2b2f38; color: white; font: 15px/1.35 system-ui, sans-serif; cursor: pointer;
  box-shadow: 0 6px 24px #0006; white-space: pre-line`;

/** Draws each notification as a clickable banner over the page, in place of the OS. */
export function createPageNotifications() {
  const tapListeners = createListenerSet();
  const bannersById = new Map();
  const tray = document.createElement('aside');
  tray.ariaLabel = 'System notifications';
  tray.style.cssText = TRAY_STYLE;
  document.body.append(tray);

  async function getPermissionStatus() {
    return localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';
  }

  async function requestPermission() {
    if ((await getPermissionStatus()) === 'undetermined') {
      localStorage.setItem(PERMISSION_KEY, 'granted');
    }
    return getPermissionStatus();
  }

  async function displayNotification({ id, title, body, data = {} }) {
    if ((await getPermissionStatus()) !== 'granted') {
      return;
    }
    const heading = document.createElement('strong');
    heading.textContent = `${title}\n`;
    const banner = document.createElement('button');
    banner.style.cssText = BANNER_STYLE;
    banner.append(heading, body ?? '');
    banner.onclick = () => {
      banner.remove();
      tapListeners.emit(data);
    };
    bannersById.get(id)?.remove();
    bannersById.set(id, banner);
    tray.append(banner);
    setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
  }

  return {
    setChannel: async () => {},
    getPermissionStatus,
    requestPermission,
    displayNotification,
    dismissNotifications: async () => tray.replaceChildren(),
    onTap: tapListeners.add,
  };
}
