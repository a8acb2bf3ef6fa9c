export function createKeepAwake() {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
    getLockCount: () => lockCount,
  };
}
