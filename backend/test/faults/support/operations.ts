import openApiDocument from '../../../openapi.json';

function resolveReferences(node) {
  return JSON.parse(JSON.stringify(node), (_key, value) =>
    value?.$ref
      ? resolveReferences(openApiDocument.components.schemas[value.$ref.split('/').at(-1)])
      : value,
  );
}

function parseOperation(path, method, { operationId, security, parameters = [], requestBody }) {
  const isGuestAllowed = security.some((requirement) => Object.keys(requirement).length === 0);
  const [content] = Object.values(requestBody?.content ?? {});
  return {
    operationId,
    method,
    path,
    requiredScheme: isGuestAllowed ? undefined : security.flatMap(Object.keys)[0],
    isSigned: parameters.some(({ name }) => name === 'webhook-signature'),
    parameters: resolveReferences(parameters).filter((parameter) => parameter.in !== 'header'),
    bodySchema: content && resolveReferences(content.schema),
  };
}

/** Every operation in openapi.json, so that tests cover a new route without being edited. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => parseOperation(path, method, operation)),
);
