import document from '../../openapi.json' with { type: 'json' };

function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  return schema.anyOf ? resolveSchema(schema.anyOf[0]) : schema;
}

function describeOperation(path, method, operation) {
  const content = operation.requestBody?.content ?? {};
  const bodySchema = resolveSchema(content['application/json']?.schema ?? {});
  const bodyFields = Object.entries(bodySchema.properties ?? {}).map(([name, schema]) => ({
    in: 'body',
    name,
    schema,
  }));
  return {
    id: operation.operationId,
    method: method.toUpperCase(),
    path,
    access: operation['x-access'],
    contentTypes: Object.keys(content),
    responses: operation.responses,
    fields: [...(operation.parameters ?? []), ...bodyFields]
      .filter((field) => field.in !== 'header')
      .map((field) => ({
        location: field.in,
        name: field.name,
        schema: resolveSchema(field.schema),
      })),
  };
}

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => describeOperation(path, method, operation)),
);
