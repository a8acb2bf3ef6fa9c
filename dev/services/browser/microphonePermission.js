/** Uses the browser's own permission for this site. */
export function createMicrophonePermission() {
  return {
    async isGranted() {
      const {state} = await navigator.permissions.query({name: 'microphone'});
      return state === 'granted';
    },

    async request() {
      try {
        const stream = await navigator.mediaDevices.getUserMedia({audio: true});
        stream.getTracks().forEach(track => track.stop());
        return true;
      } catch {
        return false;
      }
    },

    async openSettings() {
      // eslint-disable-next-line no-alert -- A page cannot open the site settings.
      alert("Allow the microphone in your browser's settings for this site.");
    },
  };
}
