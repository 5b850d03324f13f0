/* Rows, sections and panels take the focus when a control in them goes. */
:where(tr, section[aria-label], [role="tabpanel"]):focus-visible {
  outline: 2px solid var(--mantine-primary-color-filled);
  outline-offset: -2px;
}

:where(section[aria-label]):focus-visible {
  outline-offset: 4px;
}

:where(h1, header, main):focus-visible {
  outline: none;
}
