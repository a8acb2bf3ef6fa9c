import {Linking} from 'react-native';

import {stageDocument} from './stageDocument';

const DOCUMENT_URL_PATTERN = /^(file|content):\/\//;

/** A content URI has no file name, so MainActivity adds it as the fragment. */
function parseDocumentUrl(url) {
  const [uri, fragment] = url.split('#');
  return {uri, name: decodeURIComponent(fragment ?? uri.split('/').pop())};
}

/** Receives audio that other apps share with or open in Takeapart. */
export function createIncomingFiles(fileSystem) {
  let hasReadInitialUrl = false;

  return {
    /**
     * @param {(file: {path: string, name: string}) => void} listener The first
     *   subscriber also receives the file that launched the app.
     * @param {(error: Error) => void} onError Called if a file cannot be copied.
     * @returns {() => void} Unsubscribes.
     */
    subscribe(listener, onError) {
      function receiveUrl(url) {
        if (url && DOCUMENT_URL_PATTERN.test(url)) {
          const document = parseDocumentUrl(url);
          stageDocument(fileSystem, document).then(listener, onError);
        }
      }

      if (!hasReadInitialUrl) {
        hasReadInitialUrl = true;
        Linking.getInitialURL().then(receiveUrl, onError);
      }
      const subscription = Linking.addEventListener('url', ({url}) =>
        receiveUrl(url),
      );
      return () => subscription.remove();
    },
  };
}
