.bar {
  flex: none;
  gap: 14px;
  height: 100%;
  padding-bottom: 10px;
  overflow-y: auto;
  border-right: 1px solid #2a2e36;
  font-size: var(--mantine-font-size-sm);
}

.bar > * {
  flex: none;
  padding-inline: 8px;
}

.company {
  margin: 0 10px;
  overflow-wrap: anywhere;
  font-size: 16px;
  font-weight: 800;
  line-height: 1.2;
}

.heading {
  margin: 0;
  padding: 4px 10px;
  color: #aab0bb;
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.link {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: var(--target, 32px);
  padding: 4px 10px;
  border-radius: var(--mantine-radius-sm);
  color: #d5d8de;
  line-height: 1.2;
  text-decoration: none;
}

.link > span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.link > svg {
  flex: none;
}

.link > small {
  color: #aab0bb;
  font-size: 11px;
}

.link > small[data-live] {
  color: #ff8a80;
  font-weight: 700;
}

.link:hover {
  background: #1e2127;
}

.link[aria-current] {
  background: #2a2e36;
  color: #fff;
  font-weight: 600;
}

.link:focus-visible {
  outline: 2px solid #8fb0ff;
  outline-offset: -2px;
}

.days {
  margin-left: 17px;
  padding-left: 4px;
  border-left: 1px solid #363b44;
}

.foot {
  margin-top: auto;
}
