/* At a grid's sizes, this face's spaces are too narrow to part its words. */
body,
button,
input,
textarea {
  word-spacing: 0.06em;
  text-rendering: geometricPrecision;
}

/* The build rewrites light-dark() for older browsers, and that works only where the scheme is spelt out. */
[data-mantine-color-scheme="light"] {
  color-scheme: light;
}

[data-mantine-color-scheme="dark"] {
  color-scheme: dark;
}
