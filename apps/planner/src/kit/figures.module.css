.figures {
  display: flex;
  flex-wrap: wrap;
  row-gap: var(--mantine-spacing-md);
  margin: 0;
  font-variant-numeric: tabular-nums;
}

/* Equal columns, except that a long figure takes the room that it needs. */
.figures > div {
  flex: 1 0 calc(100% / var(--columns));
  padding-right: var(--mantine-spacing-md);
}

@media (width < 62em) {
  .figures > div {
    flex-basis: calc(100% / var(--tablet-columns));
  }
}

@media (width < 48em) {
  .figures > div {
    flex-basis: 50%;
  }
}
