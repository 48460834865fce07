.pane {
  display: grid;
  flex: 1;
  grid-template: 'header case' auto 'body case' minmax(0, 1fr) / minmax(0, 1fr) clamp(
      21rem,
      35%,
      30rem
    );
  min-height: 0;
}

.header {
  grid-area: header;
  border-bottom: 1px solid var(--color-line);
  padding: 12px var(--gutter);
}

.title {
  flex: 1 1 12rem;
  min-width: 0;
}

.back,
.sides {
  display: none;
}

.conversation {
  display: flex;
  flex-direction: column;
  grid-area: body;
}

.pane > aside {
  position: relative;
  grid-area: case;
  border-left: 1px solid var(--color-line);
  overflow-y: auto;
}

@container (width < 48rem) {
  .pane {
    grid-template: 'header' auto 'sides' auto 'body' minmax(15rem, 1fr) / minmax(0, 1fr);
  }

  .sides {
    display: block;
    padding: 8px var(--gutter);
  }

  .pane > aside {
    grid-area: body;
    border: 0;
  }

  .pane[data-side='thread'] > aside,
  .pane[data-side='case'] > .conversation {
    display: none;
  }
}

@media (width < 52rem) {
  .back {
    display: grid;
    place-items: center;
    width: var(--size-target);
    height: var(--size-target);
  }

  .header .back {
    margin-left: -8px;
  }
}
