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
