import {readBytes} from './originStorage';

/** Hands a copy to the browser's downloads, so the app may remove the file. */
export async function downloadFile(path, name = path.split('/').pop()) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await readBytes(path)]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
