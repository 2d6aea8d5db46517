import {z} from 'zod';

import document from '../../openapi.json' with {type: 'json'};

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({path, method, ...operation})),
);

/** Returns the documented schema of a JSON response, or undefined if the response is not JSON. */
export function findResponseSchema(operationId, status) {
  const {responses} = OPERATIONS.find(operation => operation.operationId === operationId);
  const schema = responses[status < 400 ? status : 'default'].content?.['application/json']?.schema;
  const text = JSON.stringify({...schema, definitions: document.components.schemas});
  const jsonSchema = JSON.parse(text.replaceAll('#/components/schemas/', '#/definitions/'));
  return schema && z.fromJSONSchema(jsonSchema, {defaultTarget: 'openapi-3.0'});
}
