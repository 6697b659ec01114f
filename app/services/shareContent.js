/**
 * Writes content to a temporary file named fileName and opens the share sheet.
 *
 * @param {{ fileName: string, mimeType: string, content: Uint8Array | string }} file
 */
export async function shareContent({ files, share }, { fileName, mimeType, content }) {
  const uri = files.createTemporaryUri(fileName);
  await files.writeFile(uri, content);
  await share.shareFile({ uri, mimeType, title: fileName });
}
