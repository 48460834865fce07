import type { ReactElement, ReactNode } from 'react';

export interface TableProps<Row> {
  rows: Row[];
  columns: Record<string, (row: Row) => ReactNode>;
  empty: string;
}

export function Table<Row extends { id: string | number }>({
  rows,
  columns,
  empty,
}: TableProps<Row>): ReactElement {
  if (rows.length === 0) return <p className="empty">{empty}</p>;
  return (
    <table>
      <thead>
        <tr>
          {Object.keys(columns).map((name) => (
            <th key={name}>{name}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={row.id}>
            {Object.entries(columns).map(([name, cell]) => (
              <td key={name}>{cell(row)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
