.slate {
  display: flex;
  flex-direction: column;
  background: var(--slate);
  color: #f3f4f6;
  color-scheme: dark;
}

/* A clapperboard's stick. */
.slate::before {
  content: "";
  flex: none;
  height: var(--stick, 10px);
  background: repeating-linear-gradient(
    120deg,
    #f3f4f6 0 calc(var(--stick, 10px) * 1.8),
    #30343b 0 calc(var(--stick, 10px) * 3.6)
  );
}
