.page {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
}

.header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  height: var(--size-header);
  border-bottom: 1px solid var(--color-line);
  padding: 0 var(--gutter);
  background: var(--color-page);
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.withMap {
  composes: main;
}

.map {
  position: relative;
  height: clamp(180px, 36svh, 420px);
  border-bottom: 1px solid var(--color-line);
  background: var(--color-fill);
}

.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 34rem;
  margin: 0 auto;
  padding: 20px var(--gutter) 32px;
}

@media (min-width: 50rem) {
  .header {
    padding: 0 24px;
  }

  .withMap {
    flex-direction: row-reverse;
  }

  .map {
    position: sticky;
    top: var(--size-header);
    flex: 1;
    height: calc(100svh - var(--size-header));
    border-bottom: 0;
    border-left: 1px solid var(--color-line);
  }

  .panel {
    padding: 32px 24px;
  }

  .withMap .panel {
    flex: none;
    width: 27rem;
  }
}
