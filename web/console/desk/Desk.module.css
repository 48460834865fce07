.desk {
  display: grid;
  grid-template: auto minmax(26rem, 1fr) / minmax(0, 1fr);
  height: 100dvh;
}

.panes {
  display: grid;
  grid-template: minmax(0, 1fr) / 21.5rem minmax(0, 1fr);
}

.panes > section {
  display: flex;
  flex-direction: column;
  border-left: 1px solid var(--color-line);
  container-type: inline-size;
}

.bar {
  display: flex;
  flex-wrap: wrap;
  gap: 0 10px;
  align-items: center;
  min-height: var(--size-header);
  border-bottom: 1px solid var(--color-line);
  padding: 0 8px 0 var(--gutter);
  white-space: nowrap;
}

.bar h1 {
  color: var(--color-muted);
  font: var(--font-subheading);
  font-weight: 400;
}

.tools {
  display: flex;
  align-items: center;
  min-width: 0;
  margin-left: auto;
}

.tools > span {
  margin-left: 8px;
  border-left: 1px solid var(--color-line);
  padding-left: 20px;
}

.strip {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  border-bottom: 1px solid var(--color-line);
  padding: 8px var(--gutter);
  background: var(--color-warning-soft);
}

.strip p {
  flex: 1 min(11rem, 70%);
}

.alarm {
  composes: strip;
  border: 0;
  background: var(--color-danger);
  color: var(--color-on-accent);
}

.alarm > :first-child {
  animation: throb var(--motion-pulse) infinite alternate;
}

.alarm a {
  color: inherit;
}

.alarm :focus-visible {
  outline-color: var(--color-on-accent);
}

@keyframes throb {
  to {
    opacity: 0.3;
  }
}

@media (width < 52rem) {
  .panes {
    grid-template-columns: minmax(0, 1fr);
  }

  .panes > section {
    border: 0;
  }

  .panes[data-open='true'] > nav,
  .panes[data-open='false'] > section,
  .tools > :not(:last-child) {
    display: none;
  }

  .tools > :last-child {
    padding-inline: 8px;
  }

  .bar h1 {
    position: absolute;
    clip-path: inset(50%);
  }
}
