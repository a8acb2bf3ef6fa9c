/** Starts undetermined, with a user who allows the microphone when asked. */
export function createMicrophonePermission() {
  let isGranted = false;
  let isAllowedOnRequest = true;

  return {
    isGranted: async () => isGranted,
    async request() {
      isGranted ||= isAllowedOnRequest;
      return isGranted;
    },
    /** The user turns the microphone on there. */
    async openSettings() {
      isGranted = true;
    },

    simulateDenial() {
      isAllowedOnRequest = false;
    },
  };
}
