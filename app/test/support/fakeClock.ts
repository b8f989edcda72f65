/** Sets the device's clock, which then keeps running. Timers stay real, because the tests use a real server. */
export function startFakeClock(instant: string): void {
  jest.useFakeTimers({
    now: new Date(instant),
    advanceTimers: true,
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'nextTick',
      'queueMicrotask',
      'performance',
      'hrtime',
    ],
  });
}

export function stopFakeClock(): void {
  jest.useRealTimers();
}
