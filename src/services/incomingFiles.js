import {Linking} from 'react-native';

import {stageDocument} from './stageDocument';

const DOCUMENT_URL_PATTERN = /^(file|content):\/\//;

/** A content URI has no file name, so MainActivity appends `#<timestamp>:<name>`. */
function parseDocumentUrl(url) {
  const [uri, fragment] = url.split('#');
  const name = fragment
    ? decodeURIComponent(fragment).replace(/^\d+:/, '')
    : decodeURIComponent(uri.split('/').pop());
  return {uri, name};
}

/** Receives audio that other apps share with or open in Takeapart. */
export function createIncomingFiles(fileSystem) {
  const receivedUrls = new Set();

  return {
    /**
     * @param {(file: {path: string, name: string}) => void} listener Also
     *   receives the file that launched the app, unless an earlier listener has.
     * @param {(error: Error) => void} onError Called if a file cannot be copied.
     * @returns {() => void} Unsubscribes.
     */
    subscribe(listener, onError) {
      function receiveUrl(url) {
        if (url && DOCUMENT_URL_PATTERN.test(url)) {
          receivedUrls.add(url);
          const document = parseDocumentUrl(url);
          stageDocument(fileSystem, document).then(listener, onError);
        }
      }

      // JavaScript outlives an Android activity, and each has its own initial URL.
      Linking.getInitialURL().then(url => {
        if (!receivedUrls.has(url)) {
          receiveUrl(url);
        }
      }, onError);
      const subscription = Linking.addEventListener('url', ({url}) =>
        receiveUrl(url),
      );
      return () => subscription.remove();
    },
  };
}
