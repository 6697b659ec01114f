/** Renders PDFs for the browser preview with Chromium, the engine that expo-print uses on Android. */

const { text } = require('node:stream/consumers');

const { chromium } = require('@playwright/test');

const { findChromium } = require('../scripts/find-chromium');

async function renderPdf(browser, html) {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true }).finally(() => page.close());
}

/** Metro middleware that answers POST /dev/print. */
async function handlePrintRequest(request, response, next) {
  if (request.url !== '/dev/print') return next();
  try {
    const html = await text(request);
    const browser = await chromium.launch({ executablePath: findChromium() });
    response.end(await renderPdf(browser, html).finally(() => browser.close()));
  } catch (error) {
    console.error('POST /dev/print needs Chromium on PATH or in CHROMIUM_PATH.', error);
    response.writeHead(500).end(error.message);
  }
}

module.exports = { handlePrintRequest, renderPdf };
