import type { Fetch, HttpHeaders } from '../src/services/api/apiClient';
import { entityValues } from '../src/services/api/schema';
import { applyPendingEdits } from '../src/services/sync/pendingEdits';
import {
  applyChanges,
  createRecordTables,
  type Change,
  type RecordTable,
  type RecordTables,
} from '../src/services/sync/recordTables';
import type { ProcessRequest } from '../src/services/uploads/uploadSubmission';
import type { Entity, EntityRecord, ErrorCode, Schemas } from '../src/types/records';
import { CLOSET_ID, createCloset, createItem, createUser, type RecordLists } from './recordFactories';

export const FAKE_API_URL = 'https://hemline.test';

export type FakeRequest<Body = unknown> = {
  /** The method and the path, such as `POST /sync`. */
  route: string;
  headers: HttpHeaders;
  query: URLSearchParams;
  body: Body;
};
export type FakeResponse = { status?: number; body?: unknown };
type Handler<Body> = (
  request: FakeRequest<Body> & { params: Record<string, string | undefined> },
) => FakeResponse | Promise<FakeResponse>;

export type FakeApi = {
  fetch: Fetch;
  requests: FakeRequest[];
  /** While false, every request fails as it does without a network. */
  isReachable: boolean;
  /** Answers a route such as `POST /outfits/:id/share`, over any earlier handler. Returns the removal function. */
  handle: <Body = unknown>(route: string, handler: Handler<Body>) => () => void;
  /** Writes as the server or another device would; the app receives the records at its next sync. */
  putRecords: (records: RecordLists) => void;
  deleteRecord: (entity: Entity, id: string) => void;
  getRecords: <E extends Entity>(entity: E) => EntityRecord<E>[];
};

export function createErrorResponse(status: number, code: ErrorCode, resetsAt?: string): FakeResponse {
  return { status, body: { error: { code, message: code, resetsAt } } };
}

function listDifferences(before: RecordTables, after: RecordTables): Change[] {
  return entityValues.flatMap((entity) =>
    [...new Set([...before[entity].keys(), ...after[entity].keys()])]
      .filter((id) => before[entity].get(id) !== after[entity].get(id))
      .map((id) => ({ entity, id, record: after[entity].get(id) ?? null }) as Change),
  );
}

/** An in-memory API with one user and "My Closet", unless `initialRecords` gives others. */
export function createFakeApi(initialRecords: RecordLists = {}): FakeApi {
  let routes: { pattern: RegExp; handler: Handler<unknown> }[] = [];
  let tables = createRecordTables(() => []);
  const changeLog: Change[] = [];

  function commitTables(nextTables: RecordTables): void {
    changeLog.push(...listDifferences(tables, nextTables));
    tables = nextTables;
  }

  const api: FakeApi = {
    requests: [],
    isReachable: true,
    fetch: async (url, { method, headers, body }) => {
      if (!api.isReachable) throw new TypeError('Network request failed');
      const { pathname, searchParams } = new URL(url);
      const request = {
        route: `${method} ${pathname}`,
        headers,
        query: searchParams,
        body: body && JSON.parse(body),
      };
      api.requests.push(request);
      const route = routes.find(({ pattern }) => pattern.test(request.route));
      const params = route?.pattern.exec(request.route)?.groups ?? {};
      const response =
        (await route?.handler({ ...request, params })) ?? createErrorResponse(404, 'not_found');
      return { status: response.status ?? 200, text: async () => JSON.stringify(response.body) ?? '' };
    },
    handle: (path, handler) => {
      const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      // The test states the body's type; the fake does not validate it.
      const route = { pattern, handler: handler as Handler<unknown> };
      routes = [route, ...routes];
      return () => (routes = routes.filter((candidate) => candidate !== route));
    },
    putRecords: (records) => {
      const newTables = createRecordTables((entity) => records[entity] ?? []);
      commitTables(
        applyChanges(
          tables,
          listDifferences(
            createRecordTables(() => []),
            newTables,
          ),
        ),
      );
    },
    deleteRecord: (entity, id) => {
      const updatedAt = new Date().toISOString();
      commitTables(applyPendingEdits(tables, [{ entity, id, operation: 'delete', updatedAt }]));
    },
    getRecords: <E extends Entity>(entity: E) => {
      const table: RecordTable<E> = tables[entity];
      return [...table.values()];
    },
  };

  api.putRecords({ user: [createUser()], closet: [createCloset({ id: CLOSET_ID })], ...initialRecords });
  api.handle('POST /auth/email', () => ({ status: 202 }));
  api.handle('POST /auth/verify', () => ({
    body: { sessionToken: 'token', user: api.getRecords('user')[0] },
  }));
  api.handle('POST /auth/sign-out', () => ({ status: 204 }));
  api.handle<{ id: string }>('POST /media', ({ body }) => ({ body: { key: `media-${body.id}` } }));
  api.handle<ProcessRequest>('POST /items/:id/process', ({ params: { id = '' }, body }) => {
    const { requestId, ...fields } = body;
    const item =
      tables.item.get(id) ?? createItem({ ...fields, id, status: 'processing', cutoutImageKey: null });
    if (item.processingRequestId !== requestId) {
      const status = item.status === 'failed' ? 'processing' : item.status;
      api.putRecords({
        item: [{ ...item, status, isProcessing: true, failureReason: null, processingRequestId: requestId }],
      });
    }
    return { status: 202 };
  });
  api.handle('GET /sync', ({ query }) => {
    const changes = changeLog.slice(Number(query.get('since')));
    return {
      body: { changes, cursor: changeLog.length, hasMore: false, serverTime: new Date().toISOString() },
    };
  });
  api.handle<{ edits: Schemas['Edit'][] }>('POST /sync', ({ body: { edits } }) => {
    commitTables(
      applyPendingEdits(
        tables,
        edits.map((edit) => ({ ...edit, isCreation: edit.entity !== 'item' })),
      ),
    );
    return { body: { results: edits.map(() => ({ status: 'applied' })) } };
  });
  return api;
}
