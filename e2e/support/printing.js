import { renderPdf } from '../../dev/printer';

/** Answers the device's print requests, as Metro does under `npm run dev`. */
export function enablePrinting({ page }) {
  return page.route('/dev/print', async (route) => {
    const body = await renderPdf(page.context().browser(), route.request().postData());
    await route.fulfill({ body });
  });
}
