.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.panel {
  flex: 1;
  min-height: 0;
  padding: var(--mantine-spacing-lg);
  overflow: auto;
}

.bar,
.secondBar {
  flex: none;
  align-items: center;
  padding-inline: var(--mantine-spacing-lg);
}

.bar {
  box-shadow: inset 0 -1px var(--mantine-color-default-border);
}

:is(.bar, .secondBar) [role="tablist"] {
  position: static;
  flex: 0 1 auto;
  min-width: 0;
}

.bar [role="tablist"]::before {
  content: none;
}

.bar [role="tab"] {
  border-bottom-width: 3px;
  font-size: 15px;
  font-weight: 600;
}

.bar [role="tab"][aria-selected="false"] {
  color: var(--mantine-color-dimmed);
}

.secondBar {
  flex-wrap: wrap;
  gap: 6px;
  justify-content: space-between;
  padding-top: 10px;
}

.secondBar [role="tablist"] {
  gap: 2px;
  box-shadow: none;
}

.secondBar [role="tab"] {
  padding: 8px 12px;
}

.secondBar [role="tab"][aria-selected="true"] {
  background: var(--mantine-color-accent-light);
  color: var(--mantine-color-accent-light-color);
  font-weight: 600;
}

.secondBar + .panel {
  padding-top: 10px;
}

@media (width < 62em) {
  .bar {
    position: sticky;
    top: 0;
    z-index: 4;
    background: var(--mantine-color-body);
  }
}
