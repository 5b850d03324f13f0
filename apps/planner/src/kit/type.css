/* At a grid's sizes, this face's spaces are too narrow to part its words. */
body,
button,
input,
textarea {
  word-spacing: 0.06em;
  text-rendering: geometricPrecision;
}
