// React calls this for every fiber, and the preset's jest.fn() would record each call.
performance.now = Date.now;

// React captures a stack trace for each element. Jest raises the depth to 100.
Error.stackTraceLimit = 10;
