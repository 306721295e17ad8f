import { promisify } from 'node:util';
import express, { type Request, type Response, Router } from 'express';
import { z } from 'zod';
import { runInTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import { authenticateRequest } from '../features/auth/sessions.js';
import { ApiError } from './errors.js';
import { type Access, getSuccessStatuses, type Route } from './route.js';
import { parseInput } from './validation.js';
import type { Database } from '../db/query.js';

const parseJsonBody = promisify(express.json({ limit: '1mb' }));

async function identifyCaller(access: Access, db: Database, request: Request, now: Date) {
  if (access === 'public') {
    return {};
  }
  const session = await authenticateRequest(db, request, now);
  if (access === 'member' && !session.actor) {
    throw new ApiError('forbidden', 'Create or join an organisation first.');
  }
  return { session, actor: session.actor };
}

async function handleRequest(
  route: Route,
  dependencies: Dependencies,
  request: Request,
  response: Response,
) {
  const { pool, clock } = dependencies;
  const now = clock.getNow();
  const caller = await identifyCaller(route.access, pool, request, now);
  if (route.body) {
    const parseBody = route.bodyFormat ? promisify(route.bodyFormat.parser) : parseJsonBody;
    await parseBody(request, response);
  }
  const input = {
    params: route.params && parseInput(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };

  async function runHandler(db: Database) {
    const context = { ...caller, ...input, db, now, dependencies, request, response };
    const result = await route.handler(context);
    return route.response?.parse(result);
  }

  response.status(getSuccessStatuses(route)[0]);
  const isTransactional = route.isTransactional ?? route.method !== 'get';
  const result = await (isTransactional ? runInTransaction(pool, runHandler) : runHandler(pool));
  if (route.response) {
    response.json(result);
  } else if (!route.produces) {
    response.end();
  }
}

function compileSchemas(route: Route): Route {
  return {
    ...route,
    query: route.query && z.compile(route.query),
    body: route.body && z.compile(route.body),
    response: route.response && z.compile(route.response),
  };
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    const compiledRoute = compileSchemas(route);
    router[route.method](route.path, (request, response) =>
      handleRequest(compiledRoute, dependencies, request, response),
    );
  }
  return router;
}
