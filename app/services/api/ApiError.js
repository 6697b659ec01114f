import { isCancel } from 'axios';

const PAYLOAD_TOO_LARGE = 413;

/** A failed request. status is null unless the API answered. */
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

    const { status, data } = response;
    if (typeof data?.code === 'string') return new ApiError({ ...data, status });
    // A proxy's size limit is as final as the API's.
    if (status === PAYLOAD_TOO_LARGE) {
      return new ApiError({ code: 'payload_too_large', message, status });
    }
    return ApiError.fromUnexpectedResponse(response);
  }

  /** For the answer of a proxy or a captive portal, whose status says nothing about the request. */
  static fromUnexpectedResponse({ status }) {
    const message = `response with status ${status} did not come from the API`;
    return new ApiError({ code: 'unexpected_response', message });
  }

  /** Whether the server refused this request, so that repeating it unchanged cannot succeed. */
  get isRefusal() {
    const isClientError = this.status >= 400 && this.status < 500;
    return isClientError && ![401, 408, 429].includes(this.status);
  }
}
