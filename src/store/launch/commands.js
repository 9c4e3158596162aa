export { restorationRequested as retryLaunch } from './slice';
