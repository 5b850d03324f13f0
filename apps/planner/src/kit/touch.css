/* Under a finger, whatever size a control has at a desk. */
@media (pointer: coarse) {
  :root {
    --target: 44px;
  }

  .mantine-ActionIcon-root,
  .mantine-Button-root,
  .mantine-CloseButton-root:not(.mantine-Pill-remove),
  .mantine-Menu-item,
  .mantine-Tabs-tab,
  .mantine-SegmentedControl-label,
  [role="option"] {
    min-width: var(--target);
    min-height: var(--target);
    align-content: center;
  }

  .mantine-Input-input {
    --input-height: var(--target);
    --input-size: var(--target);
    /* iOS zooms in on a field with smaller text. */
    font-size: 16px;
  }

  .mantine-Input-wrapper[data-multiline] .mantine-Input-input {
    --input-size: auto;
  }

  /* These keep their look, and take taps from the space around them. */
  .mantine-Anchor-root,
  .mantine-Checkbox-body,
  .mantine-Radio-body {
    position: relative;
  }

  :is(.mantine-Anchor-root, .mantine-Checkbox-label, .mantine-Radio-label)::after {
    content: "";
    position: absolute;
    min-width: var(--target);
    inset: min(0px, (100% - var(--target)) / 2) 0;
  }

  .mantine-Anchor-root {
    display: inline-block;
  }

  .mantine-Checkbox-body,
  .mantine-Radio-body {
    padding-block: 12px;
  }

  .mantine-Checkbox-inner,
  .mantine-Radio-inner {
    z-index: 1;
  }
}
