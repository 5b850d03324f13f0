.scene {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(220px, 44%), 1fr));
  gap: 10px;
}

.strip {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: 0 14px;
  margin: 0;
  padding: 4px 10px;
  overflow-wrap: anywhere;
  border: 1px solid var(--strip-rule);
  background: #d5d8de;
  color: var(--on-strip);
  font-size: var(--mantine-font-size-sm);
  font-weight: 400;
}

.card {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-sm);
  background: none;
  text-align: left;
  cursor: pointer;
  content-visibility: auto;
  contain-intrinsic-size: auto 220px auto 200px;
}

.card:hover {
  border-color: var(--mantine-color-anchor);
}

.frame {
  display: grid;
  place-items: center;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  background: var(--panel);
  color: var(--mantine-color-placeholder);
  pointer-events: none;
}

.caption {
  display: grid;
  gap: 2px;
  padding: 8px 10px;
  overflow-wrap: anywhere;
  font-size: var(--mantine-font-size-sm);
  line-height: 1.3;
}

.caption small {
  color: var(--mantine-color-dimmed);
  font-size: 12px;
}

.title {
  display: flex;
  gap: 8px;
  align-items: baseline;
}

.title b {
  flex: 1;
}

.title small[data-status] {
  color: var(--mantine-color-green-text);
  font-weight: 700;
}

.title small[data-status="rolling"] {
  color: var(--mantine-color-red-text);
}
