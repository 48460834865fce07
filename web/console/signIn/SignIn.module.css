.page {
  --size-target: 44px;

  display: grid;
  grid-template-columns: minmax(0, 25rem);
  gap: 20px;
  place-content: center;
  min-height: 100dvh;
  padding: var(--gutter) var(--gutter) 12dvh;
}

.page .card {
  padding: 24px;
}
