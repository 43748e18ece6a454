// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

// The preset's `performance.now` is a `jest.fn`, which would record React's calls for each fiber.
performance.now = Date.now;
