.month {
  overflow-wrap: anywhere;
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

  .month a {
    min-height: 44px;
    align-content: center;
    font-size: var(--mantine-font-size-sm);
    text-indent: 6px;
  }
}
