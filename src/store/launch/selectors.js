/** @returns {'restoring' | 'ready' | 'storageUnreadable'} */
export const selectLaunchStatus = (state) => state.launch;
