import { hash, randomBytes } from 'node:crypto';

export const MEBIBYTE = 1024 ** 2;

export const hashContent = (content) => hash('sha256', content);

export function buildPdf(sizeBytes) {
  return Buffer.concat([Buffer.from('%PDF-1.7\n'.padEnd(1024)), randomBytes(sizeBytes)], sizeBytes);
}

export function buildForm(file) {
  const form = new FormData();
  form.append('file', new Blob([file]));
  return form;
}

export async function encodeForm(file) {
  const message = new Response(buildForm(file));
  const content = Buffer.from(await message.arrayBuffer());
  return { contentType: message.headers.get('Content-Type'), content };
}
