import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Database } from '../db/query.js';
import type { Dependencies } from '../dependencies.js';
import type { Actor, Session } from '../features/auth/actor.js';

/**
 * A GET route lists the resources that it reads, and any other route those that it changes.
 * The app's generated client uses them as cache tags, so a write refreshes the right screens.
 */
type Tag =
  | 'Assets'
  | 'Audit'
  | 'Auth'
  | 'CheckRecords'
  | 'CheckTemplates'
  | 'ClosedPeriods'
  | 'Comments'
  | 'Documents'
  | 'Files'
  | 'Health'
  | 'Incidents'
  | 'Jobs'
  | 'Me'
  | 'Members'
  | 'Notifications'
  | 'Parks'
  | 'Reports'
  | 'RiskAssessments'
  | 'StarterLibrary'
  | 'Support'
  | 'Tasks'
  | 'Training';

interface CallerByAccess {
  public: object;
  /** Signed in, with or without an organisation. */
  user: { session: Session };
  /** Signed in with an active membership. The handler checks the park, then the role. */
  member: { session: Session; actor: Actor };
}

export type Access = keyof CallerByAccess;

interface RequestContext<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  /** The request's transaction, or the pool where there is none. */
  db: Database;
  now: Date;
  dependencies: Dependencies;
  request: Request;
  response: Response;
}

interface RouteOptions {
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  tags: Tag[];
  /** Success statuses. The first is sent unless the handler sets another. */
  statuses?: [number, ...number[]];
  /** The request body's format where it is not JSON. */
  bodyFormat?: { mediaType: string; parser: RequestHandler };
  /** Media types of a response that the handler writes itself. */
  produces?: string[];
  /** Defaults to true for every method but GET. The response is sent after the commit. */
  isTransactional?: boolean;
}

export interface Route extends RouteOptions {
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Also strips undeclared fields from the handler's result. */
  response?: z.ZodType;
  handler(context: RequestContext<unknown, unknown, unknown>): Promise<unknown>;
}

/** Infers the handler's types from the schemas that also drive validation and OpenAPI. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(
  route: RouteOptions & {
    access: RouteAccess;
    params?: Params;
    query?: Query;
    body?: Body;
    response?: Result;
    handler(
      context: RequestContext<z.output<Params>, z.output<Query>, z.output<Body>> &
        CallerByAccess[RouteAccess],
    ): Promise<NoInfer<z.input<Result>>>;
  },
): Route {
  return route as Route;
}

export function getSuccessStatuses(route: Route): [number, ...number[]] {
  return route.statuses ?? [route.response || route.produces ? 200 : 204];
}
