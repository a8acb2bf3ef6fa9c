export const selectIsOnline = state => state.device.isOnline;

export const selectIsForeground = state => state.device.isForeground;

export const selectLoadFailed = state => state.device.loadFailed;

export const selectSaveFailureCount = state => state.device.saveFailureCount;
