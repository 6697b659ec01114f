import { isCancel } from 'axios';

/** A failed request. status is null if no response arrived. */
export class ApiError extends Error {
  /** @param {import('./schema').SchemaErrorBody & { status?: number }} details */
  constructor({ code, message, status = null, fields = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  static fromAxiosError(error) {
    const { message, response } = error;
    if (isCancel(error)) return new ApiError({ code: 'cancelled', message });
    if (error.code === 'ETIMEDOUT') return new ApiError({ code: 'timeout', message });
    if (!response?.status) return new ApiError({ code: 'network_error', message });
    // A proxy or a captive portal answers without the API's error body.
    const body = response.data?.code ? response.data : { code: 'unexpected_response', message };
    return new ApiError({ ...body, status: response.status });
  }

  /** Whether the server refused this request, so that repeating it unchanged cannot succeed. */
  get isRefusal() {
    const isClientError = this.status >= 400 && this.status < 500;
    return isClientError && ![401, 408, 429].includes(this.status);
  }
}
