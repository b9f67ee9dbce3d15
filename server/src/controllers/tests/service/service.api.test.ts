import { INTENT_HEADER, routes } from '@tds/contract';
import { beforeAll, expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';

const server = testServer();
let paths;
beforeAll(async () => void ({ paths } = (await server.visitor.get('/openapi.json')).body));

const operationOf = ({ method, path }) => paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
const all = Object.values<any>(routes);

test('OpenAPI shows the body of each upload', () => {
  const uploads = all.filter(({ upload }) => upload);
  expect(uploads.map(({ path }) => path)).toContain('/me/photo');
  for (const route of uploads)
    expect(operationOf(route).requestBody.content).toMatchObject({
      'multipart/form-data': {
        schema: { required: [route.upload], properties: { [route.upload]: { format: 'binary' } } },
      },
    });
});

test('OpenAPI shows the Intent header, as optional, on each signed-in write and nowhere else', () => {
  for (const route of all) {
    const headers = (operationOf(route).parameters ?? []).filter((parameter) => parameter.in === 'header');
    const takesIntent = route.method !== 'GET' && route.access !== 'public';
    expect(headers, route.path).toMatchObject(takesIntent ? [{ name: INTENT_HEADER, required: false }] : []);
  }
});

test('OpenAPI shows whether each answer is JSON, a page, bytes or empty', () => {
  for (const route of all) {
    const { default: problem, ...success } = operationOf(route).responses;
    const expected = route.produces?.split(';')[0] ?? (route.response && 'application/json');
    expect(
      Object.values<any>(success).map(({ content = {} }) => Object.keys(content)[0]),
      route.path,
    ).toEqual([expected]);
    expect(Object.keys(problem.content)).toEqual(['application/json']);
  }
});
