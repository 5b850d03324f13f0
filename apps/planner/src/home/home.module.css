.row {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  align-items: center;
  padding: 10px 0;
  overflow-wrap: anywhere;
  border-top: 1px solid var(--mantine-color-default-border);
}

.waiting {
  padding-inline: 12px 4px;
  box-shadow: inset 3px 0 var(--mantine-color-amber-4);
  color: inherit;
  text-decoration: none;
}

.waiting:hover {
  background: var(--panel);
}

.picture {
  height: 160px;
  padding: 18px;
  background: var(--slate);
}

.picture > svg {
  max-width: 100%;
  height: 100%;
}

/* One row, two columns or one, so that the fourth card never stands alone. */
.startingPoints {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
}

@media (36em <= width < 62em) {
  .startingPoints {
    grid-template-columns: 1fr 1fr;
  }
}

@media (width >= 62em) {
  .startingPoints {
    grid-auto-flow: column;
  }
}
