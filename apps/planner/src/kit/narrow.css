/* Tabs, and on a phone toolbars, stay on one line that scrolls. A shadow marks an edge with more behind it. */
.mantine-Tabs-list,
.strip {
  --cover: var(--mantine-color-body) 40%, transparent;
  --shade: color-mix(in srgb, var(--mantine-color-text) 22%, transparent), transparent;
  --edges:
    linear-gradient(to right, var(--cover)) left / 40px 100% no-repeat local,
    linear-gradient(to left, var(--cover)) right / 40px 100% no-repeat local,
    linear-gradient(to right, var(--shade)) left / 14px 100% no-repeat,
    linear-gradient(to left, var(--shade)) right / 14px 100% no-repeat var(--mantine-color-body);
}

@media (width < 62em) {
  main {
    scroll-padding-top: 48px;
  }

  .mantine-Tabs-list {
    position: sticky;
    top: 0;
    z-index: 3;
    flex: none;
    flex-wrap: nowrap;
    overflow-x: auto;
    scrollbar-width: none;
    scroll-padding-inline: 30%;
    background: var(--edges);
    box-shadow: inset 0 -1px var(--tab-border-color);
  }

  .mantine-Tabs-list::before {
    content: none;
  }

  .mantine-Tabs-tab {
    flex: none;
  }
}

@media (width >= 48em) {
  .stacked td[align="right"] {
    white-space: nowrap;
  }
}

@media (width < 48em) {
  body {
    --mantine-spacing-lg: 12px;
  }

  .mantine-List-root {
    padding-left: 20px;
  }

  .mantine-Modal-inner {
    --modal-x-offset: 8px;
    --modal-y-offset: 8px;
  }

  .strip {
    flex-wrap: nowrap;
    overflow-x: auto;
    scrollbar-width: none;
    background: var(--edges);
  }

  .strip > * {
    flex: none;
  }

  /* A table too wide for a phone: each row's cells flow as lines, and a cell with a data-head shows it as a label. */
  .stacked,
  .stacked :is(tbody, tfoot) {
    display: block;
    border: 0;
  }

  .stacked thead,
  .stacked td:is(:empty, :has(> :first-child:empty):has(> :last-child:empty)) {
    display: none;
  }

  .stacked tr {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 16px;
    padding-block: 10px;
    overflow-wrap: anywhere;
  }

  .stacked :is(td, th) {
    text-align: left;
    padding: 0;
  }

  .stacked [data-head]::before {
    content: attr(data-head);
    display: block;
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
    font-weight: 400;
  }

  .stacked [data-line]:where(:not([data-line="beside"])) {
    flex-basis: 100%;
  }

  .stacked [data-line="first"] {
    order: -2;
    --weight: 600;
    font-weight: var(--weight);
  }

  .stacked [data-line="first"]:is(tr:has([data-line="beside"]) > *) {
    flex: 1 0 55%;
  }

  .stacked [data-line="beside"] {
    order: -1;
    max-width: 38%;
  }

  /* Ends the first line. */
  .stacked tr:has([data-line="beside"])::before {
    content: "";
    flex-basis: 100%;
  }
}
