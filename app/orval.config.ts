import { defineConfig } from 'orval';

const input = '../server/api/openapi.yaml';

export default defineConfig({
  endpoints: {
    input,
    output: {
      target: 'src/api/generated/api.ts',
      client: 'react-query',
      httpClient: 'axios',
      mode: 'split',
      prettier: true,
      override: {
        mutator: { path: 'src/api/httpClient.ts', name: 'sendRequest' },
        query: { version: 5 },
      },
    },
  },
  validators: {
    input,
    output: {
      target: 'src/api/generated/api.zod.ts',
      client: 'zod',
      prettier: true,
      override: { zod: { dateTimeOptions: { offset: true } } },
    },
  },
});
