import { getErrorLog, logError, setErrorListener } from '../../src/logging/logger';

it('passes a logged error to the listener', () => {
  const listener = jest.fn();
  const error = new Error('Request failed');
  setErrorListener(listener);

  logError(error);

  expect(listener).toHaveBeenCalledWith(error);
});

it('keeps only the last 50 errors', () => {
  for (let index = 0; index < 60; index++) {
    logError(`index=${index}`);
  }

  expect(getErrorLog().split('\n')[0]).toMatch(/index=10$/);
});
