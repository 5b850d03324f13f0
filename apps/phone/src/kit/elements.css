/* React Native's defaults. `:where` lets any style that is given win. */
:where(.box, .words) {
  box-sizing: border-box;
  border: 0 solid;
}

:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  min-width: 0;
  min-height: 0;
}

:where(.words) {
  font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .clamped) {
  max-width: 100%;
  overflow: clip;
  text-overflow: ellipsis;
}

:where(.one-line) {
  min-width: 0;
  white-space: nowrap;
}

:where(.clamped) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

:where(.press) {
  align-items: stretch;
  margin: 0;
  padding: 0;
  background: none;
  touch-action: manipulation;
  -webkit-user-select: none;
  user-select: none;
}

.press:enabled {
  cursor: pointer;
}

.dimmed:enabled:active {
  opacity: var(--dimmed);
}

.shaded:enabled:active {
  background-color: var(--shaded);
}
