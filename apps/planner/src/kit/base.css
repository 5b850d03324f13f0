/* At a grid's sizes, this face's spaces are too narrow to part its words. */
body,
button,
input,
select,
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

/* A pasted link or a long name breaks, and does not push the page sideways. */
body {
  overflow-wrap: break-word;
}

.mantine-Alert-root,
.mantine-Drawer-content,
.mantine-InputWrapper-label,
.mantine-Modal-content,
.mantine-Menu-dropdown {
  overflow-wrap: anywhere;
}

.mantine-Menu-dropdown {
  max-width: min(480px, 100vw - 16px);
}

/* A dialog's full-width button may hold a name. */
.mantine-Modal-body .mantine-Stack-root > .mantine-Button-root {
  height: auto;
  padding-block: 8px;
}

.mantine-Modal-body .mantine-Stack-root > .mantine-Button-root .mantine-Button-label {
  line-height: 18px;
  white-space: normal;
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

/* A locked day is still read. */
.mantine-Input-input:disabled {
  color: var(--mantine-color-dimmed);
  opacity: 1;
}

.mantine-Input-input:disabled::placeholder {
  color: transparent;
}

/* An empty box has only its edge to be seen by, as has a dark dialog on a dark page. */
:is(.mantine-Checkbox-input, .mantine-Radio-radio):enabled:not(:checked) {
  border-color: light-dark(#8b909a, var(--mantine-color-dark-3));
}

.mantine-Drawer-content,
.mantine-Modal-content {
  box-shadow: 0 0 0 1px light-dark(transparent, var(--mantine-color-default-border));
}

fieldset {
  margin: 0;
}
