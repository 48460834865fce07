*,
::before,
::after {
  box-sizing: border-box;
}

:root {
  color-scheme: light dark;
  -webkit-text-size-adjust: 100%;
}

body {
  background: var(--color-page);
  color: var(--color-ink);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

:where(body, h1, h2, h3, p, dl, dd, figure, fieldset, legend, ol, ul) {
  margin: 0;
  border: 0;
  padding: 0;
}

:where(ol, ul) {
  list-style: none;
}

:where(h1) {
  font: var(--font-title);
}

:where(h2) {
  font: var(--font-subheading);
}

:where(h3) {
  font: var(--font-strong);
}

:where(a) {
  color: var(--color-accent);
}

:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
  accent-color: var(--color-accent);
}

:where(textarea, select, input:not([type='radio'], [type='checkbox'])) {
  width: 100%;
  min-height: var(--size-target);
  border: 1px solid var(--color-edge);
  border-radius: var(--radius-card);
  padding: 12px;
  background: var(--color-card);
  font: var(--font-body);
}

:where(textarea) {
  resize: vertical;
}

::placeholder {
  color: var(--color-muted);
  opacity: 1;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

[data-tone='neutral'] {
  --tone: var(--color-muted);
  --tone-soft: var(--color-fill);
}

[data-tone='accent'] {
  --tone: var(--color-accent);
  --tone-soft: var(--color-accent-soft);
}

[data-tone='success'] {
  --tone: var(--color-success);
  --tone-soft: var(--color-success-soft);
}

[data-tone='warning'] {
  --tone: var(--color-warning);
  --tone-soft: var(--color-warning-soft);
}

[data-tone='danger'] {
  --tone: var(--color-danger);
  --tone-soft: var(--color-danger-soft);
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
