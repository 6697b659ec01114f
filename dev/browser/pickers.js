import { files } from './files';

export const pickers = {
  pickDocuments: ({ mimeTypes = [], allowsMultiple = false } = {}) =>
    pickFiles({ accept: mimeTypes.join(','), multiple: allowsMultiple }),
  pickPhotos: () => pickFiles({ accept: 'image/*,.heic', multiple: true }),
  async takePhoto() {
    const photos = await pickFiles({ accept: 'image/*', capture: 'environment' });
    return photos.map((photo) => ({ ...photo, fileName: null }));
  },
  recoverPhotos: async () => [],
};

async function pickFiles(attributes) {
  const input = Object.assign(document.createElement('input'), attributes);
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all([...input.files].map(copyToTemporaryFile));
}

async function copyToTemporaryFile(file) {
  const uri = files.createTemporaryUri(file.name);
  await files.writeFile(uri, file);
  return { uri, fileName: file.name, sizeBytes: file.size };
}
