import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';

import { buildRecord } from '../../builders';
import { findResponseViolations } from '../../openapi/violations';
import { encodeForm, hashContent } from '../../uploads';

const JSON_TYPE = 'application/json';

/** Calls the API without retries, and checks every response against the OpenAPI document. */
export class Client {
  constructor(server, { token, profile } = {}) {
    Object.assign(this, { server, token, profile });
  }

  openRequest(method, target, contentType) {
    const headers = { Authorization: `Bearer ${this.token}`, 'Content-Type': contentType };
    return http.request(this.server.url + target, { method, headers, agent: false });
  }

  /**
   * Like a phone's HTTP library, it fails unless the server accepts the whole body.
   *
   * @param {string} line Such as 'GET /sync'.
   * @param {{ query?: object, body?: any, rawBody?: string, file?: Buffer }} [options]
   */
  async sendRequest(line, { query, body, rawBody = JSON.stringify(body), file } = {}) {
    const [method, path] = line.split(' ');
    const { contentType, content } = file
      ? await encodeForm(file)
      : { contentType: JSON_TYPE, content: rawBody };
    const request = this.openRequest(method, `${path}?${new URLSearchParams(query)}`, contentType);
    const [response] = await Promise.all([readResponse(request), finished(request.end(content))]);

    expect(findResponseViolations({ method, path }, response)).toEqual([]);
    return response;
  }

  async fetchBody(line, options) {
    const { status, body } = await this.sendRequest(line, options);
    if (status >= 400) throw new Error(`${line} returned ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  putRecord(record) {
    return this.sendRequest(`PUT /records/${record.type}/${record.id}`, { body: record });
  }

  async fetchRecords(type, since = 0) {
    const { records, cursor, hasMore } = await this.fetchBody('GET /sync', { query: { since } });
    const laterRecords = hasMore ? await this.fetchRecords(type, cursor) : [];
    return [...records.filter((record) => record.type === type), ...laterRecords];
  }

  /** Resolves to the attachment record. */
  async attachFile(file) {
    const { storageKey } = await this.fetchBody('POST /attachments', { file });
    const fields = { storageKey, requirementId: randomUUID(), fileName: 'scan.pdf' };
    const attachment = buildRecord('attachment', fields);
    expect(await this.putRecord(attachment)).toMatchObject({ status: 200 });
    return attachment;
  }

  async fetchFileHash({ id }) {
    return hashContent(await this.fetchBody(`GET /attachments/${id}`));
  }
}

async function readResponse(request) {
  const [message] = await once(request, 'response');
  return { status: message.statusCode, body: await readBody(message) };
}

async function readBody(message) {
  const content = await buffer(message);
  if (content.length === 0) return undefined;
  return message.headers['content-type'] === JSON_TYPE ? JSON.parse(content) : content;
}
