export const selectIsNetworkUp = (state) => state.device.isNetworkUp;
export const selectIsAppActive = (state) => state.device.isAppActive;
