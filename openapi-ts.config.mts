import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: { path: 'src/api/generated', entryFile: false },
  logs: { file: false, level: 'silent' },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-fetch', throwOnError: false },
    { name: 'zod', dates: { offset: true }, requests: false },
    // `client: false` makes the `client` option of every operation required.
    { name: '@hey-api/sdk', client: false, validator: { response: 'zod' } },
  ],
});
