/** A browser moves the focus to a pressed button. On a device the text input keeps it. */
export function keepInputFocus(): void {
  document.addEventListener('mousedown', (event) => {
    const isButtonPress = event.target instanceof Element && event.target.closest('[role="button"]') !== null;
    if (isButtonPress && document.activeElement?.matches('input, textarea')) {
      event.preventDefault();
    }
  });
}
