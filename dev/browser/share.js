import { readFile } from './files';

/** A download stands in for both the share sheet and the system's viewer. */
export const share = {
  shareFile: downloadFile,
  previewFile: downloadFile,
  shareCalendarFile: downloadFile,
};

async function downloadFile({ uri }) {
  const file = await readFile(uri);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}
