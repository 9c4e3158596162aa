export { useAnnouncement } from './useAnnouncement';
export { useCommand } from './useCommand';
export { useDayStartMs, useMinuteStartMs } from './useCurrentTime';
export { useIsLargeText } from './useIsLargeText';
export { useIsWideLayout } from './useIsWideLayout';
export { useServices } from './useServices';
export { useTabBarClearance } from './useTabBarClearance';
export { useTitleTopPadding } from './useTitleTopPadding';
export { useToastClearance } from './useToastClearance';
