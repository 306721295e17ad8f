import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorBodySchema } from './errors.js';
import { getSuccessStatuses, type Route } from './route.js';

const JSON_MEDIA_TYPE = 'application/json';
const binarySchema = z.string().meta({ format: 'binary' });

function describeSuccessContent({ response, produces }: Route) {
  if (response) {
    return { [JSON_MEDIA_TYPE]: { schema: response } };
  }
  return (
    produces && Object.fromEntries(produces.map(mediaType => [mediaType, { schema: binarySchema }]))
  );
}

function describeRoute(route: Route): RouteConfig {
  const { method, operationId, summary, tags, params, query, body } = route;
  const bodyMediaType = route.bodyFormat?.mediaType ?? JSON_MEDIA_TYPE;
  const success = { description: 'Success', content: describeSuccessContent(route) };
  return {
    method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId,
    summary,
    tags,
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { [bodyMediaType]: { schema: body } } },
    },
    responses: {
      ...Object.fromEntries(getSuccessStatuses(route).map(status => [status, success])),
      default: {
        description: 'Error',
        content: { [JSON_MEDIA_TYPE]: { schema: errorBodySchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]) {
  const generator = new OpenApiGeneratorV31(
    routes.map(route => ({ type: 'route', route: describeRoute(route) })),
  );
  const document = generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pitchwarden API', version: '1.0.0' },
  });
  const securitySchemes = { sessionToken: { type: 'http', scheme: 'bearer' } };
  return { ...document, components: { ...document.components, securitySchemes } };
}
