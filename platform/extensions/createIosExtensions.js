/** `nativeModule` implements specs/NativeExtensionsIOS.js. */
export const createIosExtensions = nativeModule => ({
  commandQueue: {
    listEntries: () => nativeModule.listCommands(),
    removeEntry: key => nativeModule.removeCommand(key),
    subscribe: listener => {
      const subscription = nativeModule.onCommandQueued(listener);
      return () => subscription.remove();
    },
  },
  systemSurfaces: {
    hasLiveActivity: true,
    publishSnapshot: snapshot =>
      nativeModule.publishSnapshot(JSON.stringify(snapshot)),
    clearAll: () => nativeModule.clearAll(),
  },
});
