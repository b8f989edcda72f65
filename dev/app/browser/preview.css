/* The preview has a phone's width, and none of the browser's focus rings or scroll bars. */
#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

input,
textarea,
[tabindex]:not([role]) {
  outline: none;
}

/* A multiline input grows with its text, as it does on iOS and Android. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores snapToInterval. */
[data-testid='column-pager'] {
  scroll-snap-type: x mandatory;
}

[data-testid='column-pager'] > * > * {
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

/* react-native-web applies thumbColor only while a Switch is off. */
div:has(+ input[role='switch']:checked) {
  background-color: #ffffff !important;
}

/* The browser would scroll a sheet's container to reveal an input that is focused while the sheet slides in. */
[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

/* A covered screen keeps its layout, as it does on iOS and Android. With display: none, its lists lose their offsets. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

[aria-hidden='true'][style*='display: none'],
[aria-hidden='true'][style*='display: none'] * {
  visibility: hidden !important;
}

/* A word that is wider than its row breaks, as it does on iOS and Android. */
:where([role='heading']) {
  min-width: 0;
}
