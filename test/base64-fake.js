/** Node's native codec behind the interface of react-native-quick-base64. */
export const base64Fake = {
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text) => new Uint8Array(Buffer.from(text, 'base64')),
};
