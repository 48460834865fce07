/** The town is planned on a grid of numbered columns (west to east) and rows (south to north). */
export type Cell = readonly [column: number, row: number];

export const TOWN_NAME = 'Belrive';
export const SEED = 1789;
export const LAST_COLUMN = 16;
export const LAST_ROW = 15;

/** The river fills the blocks between this row and the next. */
export const SOUTH_BANK = -3;
export const NORTH_BANK = -2;
export const ROUNDABOUT: Cell = [0, 4];

export interface Road {
  highway: 'primary' | 'secondary' | 'tertiary' | 'residential' | 'cycleway';
  name: string;
}

export const MAIN_COLUMNS: Record<number, Road> = {
  [-12]: { highway: 'tertiary', name: 'Route des Vignes' },
  [-8]: { highway: 'secondary', name: 'Boulevard Pasteur' },
  [-4]: { highway: 'tertiary', name: 'Rue des Remparts' },
  0: { highway: 'primary', name: 'Boulevard Gambetta' },
  6: { highway: 'secondary', name: 'Boulevard Voltaire' },
  11: { highway: 'tertiary', name: 'Rue du Faubourg' },
};

export const MAIN_ROWS: Record<number, Road> = {
  [-12]: { highway: 'tertiary', name: 'Route des Étangs' },
  [-8]: { highway: 'secondary', name: 'Avenue Jean Jaurès' },
  [SOUTH_BANK]: { highway: 'tertiary', name: 'Quai des Tanneurs' },
  [NORTH_BANK]: { highway: 'secondary', name: 'Quai des Mariniers' },
  4: { highway: 'primary', name: 'Avenue de la République' },
  10: { highway: 'secondary', name: 'Avenue Marie Curie' },
};

/** By column. */
export const BRIDGES: Record<number, Road> = {
  [-8]: { highway: 'secondary', name: 'Pont des Moulins' },
  [-4]: { highway: 'cycleway', name: 'Passerelle des Lavandières' },
  0: { highway: 'primary', name: 'Pont Saint-Martin' },
  6: { highway: 'secondary', name: 'Pont de la Liberté' },
  11: { highway: 'tertiary', name: 'Pont du Faubourg' },
};

export const DIAGONALS: (Road & { from: Cell; step: Cell; blocks: number })[] = [
  { highway: 'secondary', name: 'Avenue Victor Hugo', from: ROUNDABOUT, step: [1, 1], blocks: 9 },
  { highway: 'secondary', name: 'Avenue Émile Zola', from: ROUNDABOUT, step: [-1, 1], blocks: 9 },
  { highway: 'tertiary', name: 'Cours de la Gare', from: [0, -4], step: [-1, -1], blocks: 8 },
];

/** `from` and `to` are the south-west and north-east corners. */
export interface Quarter {
  name: string;
  from: Cell;
  to: Cell;
}

/** Its lanes are one-way. */
export const OLD_TOWN: Quarter = { name: 'Vieille Ville', from: [-4, NORTH_BANK], to: [6, 4] };

export const PARKS: Quarter[] = [
  { name: 'Parc des Tilleuls', from: [-8, 0], to: [-4, 4] },
  { name: 'Jardin Botanique', from: [8, 4], to: [11, 7] },
  { name: 'Parc de la Roseraie', from: [2, -8], to: [6, -5] },
  { name: 'Square Colette', from: [-12, -7], to: [-10, -5] },
  { name: 'Square des Poètes', from: [0, 10], to: [2, 12] },
];

export const DISTRICTS: { name: string; heart: Cell }[] = [
  { name: OLD_TOWN.name, heart: [2.5, 1.5] },
  { name: 'Les Vignes', heart: [-10, 7.5] },
  { name: 'Montplaisir', heart: [-1.5, 12.5] },
  { name: 'Beauregard', heart: [9, 8.5] },
  { name: 'Le Faubourg', heart: [12.5, 1.5] },
  { name: 'Les Moulins', heart: [-11, 0.5] },
  { name: 'La Gare', heart: [-6.5, -6.5] },
  { name: 'Les Étangs', heart: [2.5, -10.5] },
  { name: 'Les Tanneries', heart: [9, -5.5] },
];

/** Each stands on the south side of its block. */
export const SHOPS: { name: string; block: Cell }[] = [
  { name: 'Marché Saint-Martin', block: [1, 0] },
  { name: 'Épicerie des Halles', block: [-3, 2] },
  { name: 'Le Potager Bio', block: [4, 4] },
  { name: 'Primeurs du Quai', block: [7, -2] },
  { name: 'Supérette de la Gare', block: [-3, -8] },
  { name: 'Au Bon Cabas', block: [-10, 4] },
  { name: 'La Grande Halle', block: [8, -8] },
  { name: 'Comptoir Montplaisir', block: [-3, 10] },
];

/** No left turn off Pont Saint-Martin onto Quai des Mariniers. */
export const TURN_BAN: Record<'from' | 'via' | 'to', Cell> = {
  from: [0, SOUTH_BANK],
  via: [0, NORTH_BANK],
  to: [-1, NORTH_BANK],
};

export function isWithin({ from, to }: Quarter, [column, row]: Cell): boolean {
  return column > from[0] && column < to[0] && row > from[1] && row < to[1];
}

export function isInTown([column, row]: Cell): boolean {
  const reach = Math.abs(column / LAST_COLUMN) ** 3 + Math.abs(row / LAST_ROW) ** 3;
  return reach <= 0.95 + 0.1 * Math.sin(5 * Math.atan2(row, column) + 2);
}

export function everyCell(margin = 0): Cell[] {
  const span = (last: number): number[] =>
    Array.from({ length: 2 * last + 1 }, (_, index) => index - last);
  return span(LAST_ROW + margin).flatMap((row) =>
    span(LAST_COLUMN + margin).map((column): Cell => [column, row]),
  );
}

export function between(from: Cell, to: Cell, share: number): Cell {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

export function blocksApart(one: Cell, other: Cell): number {
  return Math.hypot(one[0] - other[0], one[1] - other[1]);
}
