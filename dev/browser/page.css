html {
  background: #e4e8ee;
}

/* The transform makes the column, not the window, contain sheets and other fixed elements. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
  background: #f8faff;
  box-shadow: 0 0 40px rgb(15 23 42 / 15%);
}

.town-label {
  width: max-content;
  translate: -50% -50%;
  color: #475569;
  font:
    12px PlusJakartaSans_600SemiBold,
    sans-serif;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
