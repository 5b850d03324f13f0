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
  height: 100%;
}
