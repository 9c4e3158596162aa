import { createDeviceAdapters } from './src/adapters';
import { getApiBaseUrl } from './src/adapters/appConfig';
import { registerApp } from './src/registerApp';

const apiBaseUrl = getApiBaseUrl();

registerApp({ adapters: createDeviceAdapters({ apiBaseUrl }), apiBaseUrl });
