html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* Inter stands in for the phone's system font. */
body * {
  font-family: 'Inter Variable', sans-serif !important;
}

/* A phone draws no focus ring around a text input. */
input:focus,
textarea:focus {
  outline: none;
}

/* A multiline TextInput grows with its text on the phone. */
textarea {
  field-sizing: content;
}

/*
 * A phone keeps the layout of a covered screen. React Navigation's web stack discards it with
 * `display: none`, so every list in every tab would be measured again on each return.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone detaches the tabs that are not selected. On the web they would be painted behind it. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}
