/* A button that is laid out as a View is. Any style given to it wins. */
:where([data-pressed]) {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

[data-pressed]:disabled {
  cursor: default;
}

[data-pressed="dimmed"]:enabled:active {
  opacity: var(--dimmed);
}

[data-pressed="shaded"]:enabled:active {
  background-color: var(--shaded);
}
