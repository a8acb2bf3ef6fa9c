import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export function createKeepAwake() {
  let lockCount = 0;
  return {
    /** Prevents auto-lock until every returned release function is called. */
    acquireLock() {
      lockCount += 1;
      activateKeepAwake();
      return () => {
        lockCount -= 1;
        if (lockCount === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
