.timeline {
  position: relative;
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}

.lane {
  position: relative;
  height: 18px;
  color: var(--mantine-color-dimmed);
}

.lane > * {
  position: absolute;
  height: 100%;
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

.hour {
  padding-left: 3px;
  border-left: 1px solid var(--mantine-color-default-border);
}

.sky {
  height: 6px;
  margin-bottom: 3px;
  background: #39456b;
}

.day {
  background: #bfe0f7;
}

.golden {
  background: #f2b23e;
}

.blocks {
  height: 30px;
  background: var(--panel);
}

.block {
  border-right: 1px solid var(--mantine-color-body);
  background: #4b515c;
  color: #fff;
  line-height: 30px;
  text-indent: 5px;
}

.block[data-type="scene"] {
  box-shadow: inset 0 0 0 1px var(--strip-rule);
  color: var(--on-strip);
  font-weight: 600;
}

.now {
  top: -4px;
  box-sizing: content-box;
  width: 2px;
  padding-bottom: 8px;
  background: var(--mantine-color-accent-5);
}

.lane > .due {
  top: -4px;
  width: 12px;
  height: 11px;
  margin-left: -6px;
  background: var(--mantine-color-red-5);
  clip-path: polygon(0 0, 100% 0, 50% 100%);
}

.timeline[data-compact] .block {
  background: #8b909a;
}

.timeline[data-compact] > :not(.blocks) {
  display: none;
}

.timeline[data-compact] > .blocks {
  height: 18px;
}

.problem {
  pointer-events: none;
  border-bottom: 5px solid var(--mantine-color-amber-4);
}

.problem[data-kind="gap"] {
  border: 0;
  background: repeating-linear-gradient(135deg, var(--mantine-color-default-border) 0 1px, transparent 1px 6px);
}

.problem:is([data-kind="overlap"], [data-kind="late"]) {
  border: 0;
  background: repeating-linear-gradient(135deg, var(--mantine-color-red-5) 0 3px, transparent 3px 6px);
}

.wrap {
  border-left: 2px solid var(--mantine-color-text);
  color: var(--mantine-color-text);
  font-weight: 600;
  line-height: 30px;
  text-indent: 4px;
}

@media (width < 60em) {
  .hour:not(:nth-child(4n + 1)),
  .hour:last-child {
    color: transparent;
  }

  .timeline {
    overflow: hidden;
  }
}

@media (width < 48em) {
  .block:not([data-type="scene"]),
  .wrap {
    font-size: 0;
  }
}
