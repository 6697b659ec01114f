import { AppError } from '../../app/services/AppError';
import { addPageRule } from '../../app/services/export/page';

/** A page cannot print to a file, so dev/printer.js renders the PDF on this computer. */
export const print = {
  async renderPdf(html) {
    const response = await fetch('/dev/print', { method: 'POST', body: addPageRule(html) });
    if (!response.ok) throw new AppError('print_failed', await response.text());
    return new Uint8Array(await response.arrayBuffer());
  },
};
