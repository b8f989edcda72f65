const LONG_PRESS_DURATION_MS = 300;

/** The listener is on the touched element, because its events stop bubbling when it is unmounted. */
function preventScrollAfterLongPress({ target, timeStamp: startTimeMs }: TouchEvent): void {
  const controller = new AbortController();
  const options = { passive: false, signal: controller.signal };

  function handleTouchMove(event: Event): void {
    // The events of a touch that is already scrolling are not cancelable.
    if (event.cancelable && event.timeStamp - startTimeMs >= LONG_PRESS_DURATION_MS) {
      event.preventDefault();
    }
  }

  target?.addEventListener('touchmove', handleTouchMove, options);
  target?.addEventListener('touchend', () => controller.abort(), options);
  target?.addEventListener('touchcancel', () => controller.abort(), options);
}

/** When the touched element is unmounted, its nearest mounted ancestor receives the rest of the pointer's events. */
function keepPointerCaptured(event: PointerEvent): void {
  const pressedElements = event.composedPath().filter((target) => target instanceof Element);
  const observer = new MutationObserver(() => {
    if (!pressedElements[0]?.isConnected) {
      pressedElements.find((element) => element.isConnected)?.setPointerCapture(event.pointerId);
    }
  });

  function stopObserving(): void {
    observer.disconnect();
    window.removeEventListener('pointerup', stopObserving, true);
    window.removeEventListener('pointercancel', stopObserving, true);
  }

  observer.observe(document.body, { childList: true, subtree: true });
  window.addEventListener('pointerup', stopObserving, true);
  window.addEventListener('pointercancel', stopObserving, true);
}

/** On a device a long-press gesture blocks scrolling and outlives the touched view. In a browser it does neither. */
export function emulateLongPressDrag(): void {
  // A non-passive listener must exist before the touch starts, or Chromium scrolls without waiting for handlers.
  document.addEventListener('touchstart', preventScrollAfterLongPress, { passive: false });
  document.addEventListener('pointerdown', keepPointerCaptured);
}
