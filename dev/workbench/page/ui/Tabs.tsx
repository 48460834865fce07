import { type ReactElement, type ReactNode, useState } from 'react';

export interface TabsProps {
  title: string;
  panes: Record<string, ReactNode>;
}

/** A panel with one pane on show. The others stay mounted, and so keep what was typed. */
export function Tabs({ title, panes }: TabsProps): ReactElement {
  const names = Object.keys(panes);
  const [shown, setShown] = useState(names[0]);
  return (
    <section className="panel" aria-label={title}>
      <header className="tabs">
        <h2>{title}</h2>
        {names.map((name) => (
          <button
            key={name}
            type="button"
            aria-pressed={name === shown}
            onClick={() => setShown(name)}
          >
            {name}
          </button>
        ))}
      </header>
      {names.map((name) => (
        <div key={name} className="pane" hidden={name !== shown} tabIndex={0}>
          {panes[name]}
        </div>
      ))}
    </section>
  );
}
