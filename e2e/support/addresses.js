const API_PORT = process.env.E2E_API_PORT ?? '8180';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8181';
const API_URL = `http://127.0.0.1:${API_PORT}`;

module.exports = { API_PORT, API_URL, PREVIEW_PORT };
