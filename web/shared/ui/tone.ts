/** An element with `data-tone` gets the CSS variables `--tone` and `--tone-soft`. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
