.facts {
  display: grid;
  grid-template-columns: 6rem minmax(0, 1fr);
  gap: 8px 12px;
  align-items: baseline;
}

.spread {
  composes: facts;
  grid-template-columns: 1fr auto;
}

.spread dd {
  justify-self: end;
}
