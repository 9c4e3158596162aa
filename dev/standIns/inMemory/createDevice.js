import { randomUUID } from 'node:crypto';

import { createListenerSet } from '../../../src/adapters/listenerSet';
import { createScriptedPushChannel } from './scriptedPushChannel';
import { createKeyValueStorage, createPhotoFiles } from './storageAdapters';

/**
 * An in-memory phone. Its storage outlives a process: `startProcess` returns the adapters of one
 * run of the app, and after `killProcess` their calls neither take effect nor settle.
 */
export function createDevice(backend) {
  let faults = [];
  let process = null;

  const device = {
    storedValues: new Map(),
    secureValues: new Map(),
    photoFiles: new Map(),
    deletedTemporaryUris: [],
    openedUrls: [],
    settingsOpenCount: 0,
    imageCacheClearCount: 0,
    isBackgroundTaskRegistered: false,
    notifications: {
      permissionStatus: 'granted',
      promptAnswer: 'granted',
      displayed: [],
      /** Every notification so far, the dismissed ones too. */
      log: [],
      /** The data of the tap that launches the app. */
      launchTapData: null,
    },
    isOnline: true,
    isReportedOnline: true,
    isActive: true,

    /** Sets the connectivity. `isReportedOnline` is what NetInfo says, which can be wrong. */
    setOnline(isOnline, { isReportedOnline = isOnline } = {}) {
      Object.assign(device, { isOnline, isReportedOnline });
      process?.networkListeners.emit(isReportedOnline);
    },

    setActive(isActive) {
      device.isActive = isActive;
      process?.appStateListeners.emit(isActive);
    },

    tapNotification: ({ data }) => process.pushScript.emitTap(data),
    isSocketConnected: () => process.pushScript.isConnected(),

    /**
     * Makes the next `count` calls of `operation`, such as 'keyValueStorage.setItem', for which
     * `matches(...args)` holds meet a fault: 'fail', 'delay' by `delayMs`, or 'killAfter'.
     * `operation` can also be a list.
     */
    injectFault(fault) {
      faults.push({ type: 'fail', count: Infinity, ...fault });
    },

    clearFaults() {
      faults = [];
    },

    startProcess,

    killProcess() {
      const killedProcess = process;
      process = null;
      killedProcess?.pushChannel.disconnect();
      killedProcess?.onKill?.();
    },

    isRunning: () => process !== null,
  };

  async function callWithFaults(owner, operation, method, args) {
    const fault = faults.find(
      (candidate) =>
        candidate.count > 0 &&
        [candidate.operation].flat().includes(operation) &&
        (candidate.matches?.(...args) ?? true),
    );
    if (fault) {
      fault.count -= 1;
    }
    if (fault?.type === 'fail') {
      throw Object.assign(new Error(`${operation} failed`), { isInjected: true });
    }
    if (fault?.type === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, fault.delayMs));
    }
    const result = owner === process ? await method(...args) : undefined;
    if (fault?.type === 'killAfter') {
      device.killProcess();
    }
    return result;
  }

  function bindToProcess(owner, operation, method) {
    return (...args) =>
      new Promise((resolve, reject) => {
        if (owner === process) {
          callWithFaults(owner, operation, method, args).then(
            (result) => owner === process && resolve(result),
            (error) => owner === process && reject(error),
          );
        }
      });
  }

  function bindAdapter(owner, adapterName, methods) {
    const entries = Object.entries(methods).map(([name, method]) => [
      name,
      bindToProcess(owner, `${adapterName}.${name}`, method),
    ]);
    return Object.fromEntries(entries);
  }

  function sendIfOnline(config) {
    return device.isOnline
      ? backend.httpTransport(config)
      : Promise.reject(new Error('Network Error'));
  }

  function startProcess({ onKill } = {}) {
    const { pushChannel, script } = createScriptedPushChannel({
      backend,
      notifications: device.notifications,
      isOnline: () => device.isOnline,
    });
    const owner = {
      networkListeners: createListenerSet(),
      appStateListeners: createListenerSet(),
      pushChannel,
      pushScript: script,
      onKill,
    };
    process = owner;

    const photoFiles = createPhotoFiles({
      files: device.photoFiles,
      deletedTemporaryUris: device.deletedTemporaryUris,
      httpTransport: sendIfOnline,
    });
    const asyncAdapters = {
      keyValueStorage: createKeyValueStorage(device.storedValues),
      secureStorage: createKeyValueStorage(device.secureValues),
      imageCache: { clear: async () => (device.imageCacheClearCount += 1) },
      linking: {
        openUrl: async (url) => device.openedUrls.push(url),
        openSettings: async () => (device.settingsOpenCount += 1),
      },
    };
    return {
      ...Object.fromEntries(
        Object.entries(asyncAdapters).map(([name, methods]) => [
          name,
          bindAdapter(owner, name, methods),
        ]),
      ),
      photoFiles: {
        ...bindAdapter(owner, 'photoFiles', photoFiles),
        getPhotoUri: (fileName) => `file:///documents/${fileName}`,
      },
      httpTransport: bindToProcess(owner, 'httpTransport', sendIfOnline),
      createUuid: randomUUID,
      pushChannel,
      network: {
        subscribe(listener) {
          listener(device.isReportedOnline);
          return owner.networkListeners.add(listener);
        },
        refresh: async () => {},
      },
      appState: { subscribe: owner.appStateListeners.add, isActive: () => device.isActive },
      backgroundTask: {
        register: async () => (device.isBackgroundTaskRegistered = true),
      },
    };
  }

  return device;
}
