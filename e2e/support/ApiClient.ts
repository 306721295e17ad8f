import { randomUUID } from 'node:crypto';
import type { APIRequestContext, APIResponse } from '@playwright/test';
import type { SampleFile } from './sampleFiles';

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];

/** Calls the API as one user. Methods return the JSON body and reject unless the status is 2xx. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly token: string,
  ) {}

  get(path: string) {
    return this.fetchJson(path, { method: 'GET' });
  }

  /** Returns the items of a list's first page. */
  async listItems(path: string) {
    return (await this.get(path)).items;
  }

  post(path: string, data: object = {}) {
    return this.fetchJson(path, { method: 'POST', data });
  }

  patch(path: string, data: object) {
    return this.fetchJson(path, { method: 'PATCH', data });
  }

  delete(path: string, data?: object) {
    return this.fetchJson(path, { method: 'DELETE', data });
  }

  /** Returns the new file's id. */
  async uploadFile(parkId: string, file: SampleFile): Promise<string> {
    const multipart = { parkId, clientId: randomUUID(), file };
    return (await this.fetchJson('/files', { method: 'POST', multipart })).fileId;
  }

  /** Returns the response whatever its status. */
  fetchResponse(path: string, options?: RequestOptions): Promise<APIResponse> {
    const headers = { Authorization: `Bearer ${this.token}` };
    return this.request.fetch(`/api${path}`, { ...options, headers });
  }

  private async fetchJson(path: string, options: RequestOptions) {
    const response = await this.fetchResponse(path, { ...options, failOnStatusCode: true });
    return response.status() === 204 ? undefined : response.json();
  }
}
