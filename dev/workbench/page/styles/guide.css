.guide {
  summary {
    outline-offset: -2px;
    cursor: pointer;
  }

  /* A chevron that points the way the panel will go. */
  summary::after {
    content: '';
    width: 8px;
    height: 8px;
    border: solid var(--color-muted);
    border-width: 0 2px 2px 0;
    transform: rotate(45deg) translate(-2px, -2px);
  }

  &[open] summary::after {
    rotate: 180deg;
  }

  ol {
    padding: 0 8px 8px;
  }

  li {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 4px 12px;
    align-items: center;
    padding: 4px 8px;
    color: var(--color-muted);
  }

  li:not([aria-current='step']) strong {
    font-weight: 400;
  }

  .mark {
    display: grid;
    place-items: center;
    width: 24px;
    height: 24px;
    border-radius: 50%;
    background: var(--color-fill);
    font: var(--font-caption);
  }

  .done .mark {
    background: var(--color-success-soft);
    color: var(--color-success);
  }

  [aria-current='step'] {
    margin: 4px 0;
    border-radius: var(--radius-badge);
    padding: 8px 8px 12px;
    box-shadow: inset 0 0 0 1px var(--color-accent);
    color: var(--color-ink);

    .mark {
      background: var(--color-accent);
      color: var(--color-on-accent);
    }
  }

  .help {
    display: flex;
    flex-wrap: wrap;
    grid-column: 2;
    gap: 8px;

    p {
      width: 100%;
    }
  }
}
