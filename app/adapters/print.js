import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { AppError } from '../services/AppError';
import { addPageRule, PAGE } from '../services/export/page';

const { width, height, margin } = PAGE;

function getPlatformOptions(html) {
  // Android ignores `margins`, and its WebView applies the system font scale unless textZoom is set.
  if (Platform.OS === 'android') return { html: addPageRule(html), textZoom: 100 };
  return { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}

export const print = {
  /**
   * Renders a document from renderDocument to A4 pages with margins, and leaves no file behind.
   *
   * @returns {Promise<Uint8Array>} The PDF.
   */
  async renderPdf(html) {
    try {
      const { uri } = await printToFileAsync({ width, height, ...getPlatformOptions(html) });
      const file = new File(uri);
      return await file.bytes().finally(() => file.delete());
    } catch (cause) {
      throw new AppError('print_failed', `printToFileAsync failed: ${cause.message}`, { cause });
    }
  },
};
