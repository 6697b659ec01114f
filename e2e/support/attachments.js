export const MEBIBYTE = 1024 ** 2;

export function buildPdfFile(name, sizeBytes = MEBIBYTE) {
  return {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(sizeBytes, `%PDF-1.7 ${name}\n`),
  };
}

/** Starts on a checklist whose requirement has no file yet. */
export async function attachFiles(device, requirementTitle, files) {
  await device.tapButton(`Attach to ${requirementTitle}`);
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tapButton('Choose files');
  await (await fileChooser).setFiles(files);
}
