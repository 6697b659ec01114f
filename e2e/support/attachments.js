import { buildPdf, MEBIBYTE } from '../../test/uploads';

export function buildPdfFile(name) {
  return { name, mimeType: 'application/pdf', buffer: buildPdf(MEBIBYTE) };
}

/** Starts on a checklist whose requirement has no file yet. */
export async function attachFiles(device, requirementTitle, files) {
  await device.tapButton(`Attach to ${requirementTitle}`);
  await device.pickFiles('Choose files', files);
}
