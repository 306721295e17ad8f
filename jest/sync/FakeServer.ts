import { createErrorResponse, mockApi } from '../mockApi';

export const RECORD_ROUTES = {
  checkRecord: 'POST /check-records',
  skip: 'POST /tasks/task-1/skip',
  incident: 'POST /incidents',
  job: 'POST /maintenance-jobs',
};
export const UPLOAD_ROUTE = 'POST /files';

/** The server's side of the outbox: one record or file per user and clientId. */
export class FakeServer {
  records = [];
  files = [];
  /** Every write that a phone attempted, as `{ route, userId, body, signal }`. */
  requests = [];
  /** Returns the fault from faults.ts for a request, or a falsy value to answer it normally. */
  selectFault = _request => undefined;
  private nextId = 1;

  constructor(services, handlers = {}) {
    const postRecord = ({ headers, ...request }) =>
      this.receiveRequest(request, headers.authorization, this.createRecord);
    this.api = mockApi({
      ...Object.fromEntries(Object.values(RECORD_ROUTES).map(route => [route, postRecord])),
      ...handlers,
    });
    services.fileTransfer.handleUpload = async ({ fields, bytes, headers, signal }) => {
      const request = { route: UPLOAD_ROUTE, body: { ...fields, bytes }, signal };
      const response = await this.receiveRequest(request, headers.Authorization, this.createFile);
      return { status: response.status, body: await response.text() };
    };
  }

  getRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  clearFaults() {
    this.selectFault = () => undefined;
  }

  deleteUnattachedFiles() {
    const attachedIds = this.records.flatMap(record => record.fileIds);
    this.files = this.files.filter(file => attachedIds.includes(file.fileId));
  }

  private async receiveRequest(anonymousRequest, authorization, handleRequest) {
    const request = { ...anonymousRequest, userId: authorization.replace('Bearer token-', '') };
    this.requests.push(request);
    const commit = () => handleRequest(request);
    const fault = this.selectFault(request);
    return fault ? fault({ commit, signal: request.signal }) : commit();
  }

  private createFile = ({ userId, body }) => {
    let file = findByClientId(this.files, userId, body.clientId);
    if (!file) {
      file = { ...body, userId, fileId: `file-${this.nextId++}` };
      this.files.push(file);
    }
    return Response.json({ fileId: file.fileId });
  };

  private createRecord = ({ route, userId, body }) => {
    let record = findByClientId(this.records, userId, body.clientId);
    if (!record) {
      const fileIds = [body, ...(body.answers ?? [])].flatMap(({ photoIds = [] }) => photoIds);
      if (!fileIds.every(fileId => this.files.some(file => file.fileId === fileId))) {
        return createErrorResponse(422, 'file_missing', 'A photo is no longer available.');
      }
      record = { ...body, route, userId, fileIds, id: `record-${this.nextId++}` };
      this.records.push(record);
    }
    return Response.json(record);
  };
}

export function findByClientId(rows, userId, clientId) {
  return rows.find(row => row.userId === userId && row.clientId === clientId);
}
