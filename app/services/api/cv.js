import { uploadFile } from './transfers';

// Longer than the server's 30 s limit on its provider, so that the server's error code arrives.
const AI_TIMEOUT_MS = 32_000;

/** @returns {Promise<import('./schema').SchemaExtractedText>} */
export function extractCvText(services, fileUri, signal) {
  return uploadFile(services, { url: '/cv/extract', fileUri, signal });
}

/** @returns {Promise<import('./schema').SchemaCvAnalysis>} */
export function requestAnalysis(api, cvDoc, signal) {
  return postAiRequest(api, '/ai/analyse', cvDoc, signal);
}

/** @returns {Promise<import('./schema').SchemaGeneratedCv>} */
export function requestDraft(api, cvDoc, signal) {
  return postAiRequest(api, '/ai/generate', cvDoc, signal);
}

/** @returns {Promise<import('./schema').SchemaUnsupportedFact[]>} */
export function fetchUnsupportedFacts(api, { sourceText, generatedText }) {
  return api.fetchJson({ method: 'POST', url: '/cv/check', data: { sourceText, generatedText } });
}

function postAiRequest(api, url, { sourceText, jobId, jobTitle, advertText }, signal) {
  // A pasted advert already starts with its title.
  const data = { sourceText, advertText: jobId ? `${jobTitle}\n${advertText}` : advertText };
  return api.fetchJson({ method: 'POST', url, data, timeout: AI_TIMEOUT_MS, signal });
}
