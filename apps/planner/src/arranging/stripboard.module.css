.board {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: var(--mantine-spacing-lg);
  min-height: 0;
}
.column {
  overflow: auto;
  container-type: inline-size;
}
@media (width < 48em) {
  .board {
    grid-template-columns: minmax(0, 1fr);
  }
}
.day {
  padding-bottom: 14px;
  content-visibility: auto;
  contain-intrinsic-size: auto 200px;
}
.day:last-child {
  min-height: 40%;
}
.dayBreak {
  display: flex;
  gap: 12px;
  align-items: center;
  height: 30px;
  padding: 0 8px;
  overflow: hidden;
  background: light-dark(#1c2027, #363b44);
  color: #fff;
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}
.dayBreak a,
.dayBreak b {
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
}
.dayBreak span {
  overflow: hidden;
  text-overflow: ellipsis;
}
.dayBreak strong {
  margin-left: auto;
  color: #ffd98a;
}
.dayBreak strong[data-good] {
  color: #9fe6ad;
}
.strip {
  display: grid;
  grid-template-columns: 54px 92px minmax(0, 4fr) minmax(0, 1.6fr) minmax(0, 1fr) 44px 52px;
  gap: 8px;
  align-items: center;
  min-height: 28px;
  padding: 0 8px;
  border: 1px solid var(--strip-rule);
  border-top: 0;
  color: var(--on-strip);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
  user-select: none;
}
@media (pointer: coarse) {
  .strip {
    min-height: 44px;
  }
}
@container (width < 620px) {
  .strip {
    grid-template-columns: 40px 66px minmax(0, 4fr) minmax(0, 1fr) 36px 46px;
    gap: 4px;
    font-size: 12px;
  }
  .location {
    display: none;
  }
}
.strip > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.strip > :first-child {
  white-space: normal;
}
.strip > :nth-last-child(-n + 2) {
  text-align: right;
}
.strip[draggable="true"] {
  cursor: grab;
}
.strip[aria-selected="true"] {
  box-shadow: inset 0 0 0 2px var(--mantine-primary-color-filled);
}
.strip:focus-visible {
  outline-offset: -4px;
}
.strip[data-drop] {
  box-shadow: inset 0 4px 0 var(--mantine-primary-color-filled);
}
.day[data-drop] > :last-child {
  box-shadow: 0 4px 0 var(--mantine-primary-color-filled);
}
.group {
  margin: 0;
  padding: 6px 8px 2px;
  border-bottom: 1px solid var(--strip-rule);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
}
