.grid {
  --rule: var(--mantine-color-default-border);
  --number: 48px;
  display: block;
  flex: 0 1 auto;
  min-height: calc(2 * var(--row) + 2px);
  max-height: 80vh;
  width: 100%;
  overflow: auto;
  isolation: isolate;
  will-change: scroll-position;
  background: var(--mantine-color-body);
  scroll-padding: 64px 0 0 var(--pinned);
  border: 1px solid var(--rule);
  outline: none;
  font-size: 13px;
  font-variant-numeric: tabular-nums;
  user-select: none;
}

.grid :is(thead, tbody) {
  display: block;
  position: relative;
  min-width: var(--width);
}

.grid thead {
  position: sticky;
  top: 0;
  z-index: 4;
}

.grid tr {
  display: grid;
  grid-template-columns: var(--number) var(--columns);
  width: 100%;
  min-height: var(--row);
}

.grid tbody tr {
  position: absolute;
  grid-template-rows: var(--row);
}

.grid :where(th, td) {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 0;
  padding: 0 8px;
  border: solid var(--rule);
  border-width: 0 1px 1px 0;
  background-color: var(--mantine-color-body);
  white-space: nowrap;
  cursor: cell;
}

.grid :where(td[data-current]) {
  position: relative;
}

.grid th {
  background-color: var(--panel);
  font-weight: 600;
  text-align: left;
  cursor: default;
}

/* Each pinned cell is a layer for the browser to keep, so they are pinned only once the grid is scrolled sideways. */
@media (width >= 62em) {
  .grid:where([data-sideways]) tr > :nth-child(-n + 2) {
    position: sticky;
    left: var(--number);
    z-index: 2;
  }
}

/* A narrow screen has room to pin one column. It waits at the right edge until its turn, then stays at the left. */
@media (width < 62em) {
  .grid {
    --number: 36px;
    scroll-padding-left: 0;
  }

  .grid [data-naming] {
    position: sticky;
    inset-inline: 0;
    z-index: 2;
    outline: 1px solid var(--rule);
    border-width: 0 0 1px;
  }

  .grid [data-naming][data-current] {
    z-index: 3;
  }

  .grid td[data-current]:has(~ [data-naming]) {
    scroll-margin-right: 38vw;
  }

  .grid [data-naming] ~ td[data-current] {
    scroll-margin-left: 38vw;
  }
}

/* It runs off a phone's edge, which shows that there is more. */
@media (width < 48em) {
  .grid {
    width: calc(100% + var(--mantine-spacing-lg));
    border-right: 0;
  }
}

.grid tr > :first-child {
  left: 0;
  justify-content: center;
  padding: 0;
  color: var(--mantine-color-dimmed);
  font-weight: 400;
}

.grid th[data-sorts] {
  gap: 2px;
  cursor: pointer;
}

.grid th[aria-sort] {
  color: var(--mantine-color-anchor);
}

.grid th[draggable="true"] {
  cursor: grab;
}

.grid th[data-current] {
  box-shadow: inset -2px 0 var(--mantine-color-anchor);
  color: var(--mantine-color-text);
  font-weight: 700;
}

.grid bdi {
  min-width: 0;
  overflow: clip;
  text-overflow: ellipsis;
}

.grid svg {
  flex: none;
}

.grid small {
  margin-left: auto;
  color: var(--mantine-color-dimmed);
  font-size: 12px;
}

.grid [data-look="blank"] small {
  margin-left: 0;
}

.grid [data-look="figure"] {
  justify-content: flex-end;
}

.grid [data-look="flag"] {
  justify-content: center;
}

.grid [data-tone="warning"] {
  background-image: linear-gradient(var(--mantine-color-amber-light) 0 0);
  color: var(--mantine-color-amber-light-color);
}

.grid [data-tone="question"] {
  background-image: linear-gradient(var(--mantine-color-red-light) 0 0);
  color: var(--mantine-color-red-light-color);
}

.grid [data-tone="marked"] {
  background-image: linear-gradient(var(--mantine-color-green-light) 0 0);
}

.grid [data-tone="faded"] {
  color: var(--mantine-color-dimmed);
  font-style: italic;
}

.grid [aria-selected="true"] {
  background-color: color-mix(in srgb, var(--mantine-color-anchor) 10%, var(--mantine-color-body));
}

.grid:focus-within td[data-current] {
  box-shadow: inset 0 0 0 2px var(--mantine-color-anchor);
}

.grid tr[data-landing] > * {
  box-shadow: inset 0 3px var(--mantine-color-anchor);
}

.box {
  display: grid;
  place-items: center;
  width: 16px;
  height: 16px;
  border: 1px solid var(--mantine-color-placeholder);
  border-radius: 3px;
  cursor: pointer;
}

.box[data-ticked] {
  border-color: transparent;
  background: var(--mantine-primary-color-filled);
  color: white;
}

.editor {
  position: absolute;
  inset: 0 auto auto 0;
  z-index: 3;
  width: 100%;
  min-width: 110px;
}

.editor textarea {
  display: block;
  width: 100%;
  max-height: 150px;
  padding: 3px 6px;
  border: 2px solid var(--mantine-color-anchor);
  outline: none;
  background: var(--mantine-color-body);
  color: var(--mantine-color-text);
  font: inherit;
  line-height: 20px;
  resize: none;
  field-sizing: content;
}

@media (pointer: coarse) {
  .grid {
    touch-action: manipulation;
  }

  .editor textarea {
    padding-block: 10px;
    font-size: 16px;
  }
}

.editor [aria-invalid="true"] {
  border-color: var(--mantine-color-red-text);
}

/* Suggestions open above or below this, and so never cover the field. */
.outline {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

.problem {
  padding: 4px 8px;
  color: var(--mantine-color-red-text);
}

.option {
  display: block;
  width: 100%;
  padding: 4px 8px;
  border: 0;
  border-radius: 3px;
  background: none;
  text-align: left;
  cursor: pointer;
}

.option:is(:hover, [aria-selected="true"]) {
  background: var(--mantine-primary-color-filled);
  color: white;
}
