body {
  background: light-dark(var(--color-fill), var(--color-page));
  font: var(--font-detail);
  overflow-wrap: break-word;
}

#root {
  display: flex;
  flex-direction: column;
  max-width: 1680px;
  min-height: 100dvh;
  margin: auto;
  padding: 0 var(--gutter) var(--gutter);
}

h2 {
  font: var(--font-strong);
}

h3 {
  border-top: 1px solid var(--color-line);
  padding-top: 12px;
  color: var(--color-muted);
  font: var(--font-caption);
}

small {
  display: block;
  color: var(--color-muted);
  font: var(--font-caption);
  font-weight: 400;
}

b,
strong {
  font-weight: 600;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
  padding: 12px 0;

  img {
    width: 32px;
    height: 32px;
    border-radius: var(--radius-badge);
  }

  h1 {
    font: var(--font-subheading);
  }

  p {
    flex: 1 1 16rem;
    color: var(--color-muted);
  }

  nav {
    display: flex;
    gap: 8px;
  }
}

.desk {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gutter);
}

.column {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  gap: var(--gutter);
}

.column.watch {
  grid-template-rows: repeat(2, 20rem);
}

.panel {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--color-line);
  border-radius: var(--radius-card);
  background: var(--color-card);

  > :is(header, summary) {
    display: flex;
    flex: none;
    gap: 12px;
    align-items: center;
    min-height: var(--size-tile);
    padding: 0 var(--gutter);

    h2 {
      margin-right: auto;
    }

    > span {
      color: var(--color-muted);
    }
  }

  > header {
    overflow-x: auto;
    border-bottom: 1px solid var(--color-line);
  }
}

.pane {
  position: relative;
  flex: auto;
  overflow: auto;
  outline-offset: -2px;
}

.tabs button {
  align-self: stretch;
  border: solid transparent;
  border-width: 2px 0;
  padding: 0;
  background: none;
  color: var(--color-muted);
  outline-offset: -2px;
  cursor: pointer;

  &:hover {
    color: var(--color-ink);
  }

  &[aria-pressed='true'] {
    border-bottom-color: var(--color-accent);
    color: var(--color-accent);
  }
}

.toast {
  position: fixed;
  right: 32px;
  bottom: 32px;
  max-width: 24rem;
  border-radius: var(--radius-card);
  padding: 12px 16px;
  background: var(--color-ink);
  color: var(--color-page);
  font: var(--font-label);
  white-space: pre-line;
  pointer-events: none;

  &.failed {
    background: var(--color-danger);
    color: var(--color-on-accent);
  }
}

@media (width >= 840px) {
  .desk {
    grid-template-columns: minmax(0, 1fr) auto;
  }
}

/* Everything in view at once, each panel scrolling by itself. */
@media (width >= 1240px) {
  #root {
    height: 100dvh;
  }

  .desk {
    flex: 1;
    grid-template: minmax(0, 1fr) / minmax(0, 10fr) auto minmax(0, 11fr);
    min-height: 0;
  }

  .column.watch {
    grid-template-rows: repeat(2, minmax(0, 1fr));
  }
}
