.month {
  overflow-wrap: anywhere;
}

.shoot {
  display: block;
  margin-top: 2px;
  padding: 4px 6px;
  border-radius: var(--mantine-radius-sm);
  background: var(--mantine-color-accent-light);
  color: var(--mantine-color-accent-light-color);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.35;
  text-decoration: none;
}

.shoot:hover {
  text-decoration: underline;
}

.shoot[data-status="live"] {
  background: var(--mantine-primary-color-filled);
  color: #fff;
}

.shoot:is([data-status="locked"], [data-status="off"]) {
  background: var(--panel);
  color: var(--mantine-color-dimmed);
}

.shoot[data-status="off"] > span {
  text-decoration: line-through;
}

/* A phone has no room for seven columns, so it lists the days that have a shoot. */
@media (width < 48em) {
  table.month,
  table.month :is(tbody, tr, td) {
    display: block;
    border: 0;
  }

  table.month :is(thead, td:not(:has(a))) {
    display: none;
  }

  .shoot {
    min-height: 44px;
    align-content: center;
    font-size: var(--mantine-font-size-sm);
  }
}
