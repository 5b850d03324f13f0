.drop {
  padding: var(--mantine-spacing-md);
  border: 2px dashed var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-md);
}

.drop[data-over],
.column[data-over] {
  border-color: var(--mantine-primary-color-filled);
  background: var(--mantine-primary-color-light);
}

.timeline {
  --head: min(170px, 34vw);
  display: grid;
  grid-auto-columns: max-content;
  grid-auto-flow: column;
  grid-template-rows: repeat(var(--lanes), auto);
  width: max-content;
}

.scroller {
  width: fit-content;
  max-width: 100%;
  overflow-x: auto;
  border: 1px solid var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-md);
  scroll-padding-left: 180px;
}

.column {
  display: grid;
  grid-row: 1 / -1;
  grid-template-rows: subgrid;
}

.heads {
  position: sticky;
  left: 0;
  z-index: 1;
  width: var(--head);
  border-right: 1px solid var(--mantine-color-default-border);
  background: var(--panel);
  overflow-wrap: anywhere;
}

.lane {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 2px;
  padding: 6px 3px;
}

.heads .lane {
  padding-inline: 10px;
}

.lane + .lane {
  border-top: 1px solid var(--mantine-color-default-border);
}

.item {
  --tone: var(--mantine-color-dimmed);
  width: 108px;
  padding: 4px 6px 8px;
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-sm);
  /* The bar along the bottom is its length. */
  background:
    linear-gradient(var(--tone), var(--tone)) 0 100% / var(--length, 0) 4px no-repeat var(--wash, var(--panel));
  color: var(--mantine-color-text);
  font: inherit;
  font-size: var(--mantine-font-size-xs);
  font-variant-numeric: tabular-nums;
  text-align: left;
}

button.item {
  cursor: grab;
}

.item > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.item[data-state="approved"] {
  --tone: var(--mantine-color-green-text);
  --wash: var(--mantine-color-green-light);
}

.item[data-state="matched"] {
  --tone: var(--mantine-color-anchor);
  --wash: var(--mantine-primary-color-light);
}

.item[data-state="doubtful"] {
  --tone: var(--mantine-color-amber-text);
  --wash: var(--mantine-color-amber-light);
  border: 1px dashed var(--tone);
}

.item[data-state="absent"] {
  --wash: transparent;
  color: var(--mantine-color-dimmed);
}
