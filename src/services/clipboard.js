import Clipboard from '@react-native-clipboard/clipboard';

export function createClipboard() {
  return {copyText: text => Clipboard.setString(text)};
}
