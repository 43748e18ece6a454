import { getAppConfig } from '../../src/platform/app-config';
import NativeAppConfig from '../../src/platform/specs/NativeAppConfig';

it('removes a trailing slash from the API address', () => {
  jest.spyOn(NativeAppConfig, 'getApiUrl').mockReturnValue('https://example.com/api/');

  expect(getAppConfig().apiUrl).toBe('https://example.com/api');
});
