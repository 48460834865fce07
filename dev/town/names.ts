import {
  type Cell,
  LAST_COLUMN,
  LAST_ROW,
  MAIN_COLUMNS,
  MAIN_ROWS,
  NORTH_BANK,
  type Road,
} from './plan';

const NAMESAKES =
  `des Lilas, Molière, du Lavoir, des Acacias, Racine, de la Fontaine, des Cerisiers,
  Diderot, du Verger, des Alouettes, Lamartine, de la Forge, des Glycines, Berlioz, du Colombier,
  des Peupliers, Camus, de la Source, des Mésanges, Ravel, du Pressoir, des Bateliers, Balzac,
  de la Corderie, des Pêcheurs, Monet, du Port, des Orfèvres, Sainte-Claire, de l’Horloge, des Halles,
  du Marché, des Drapiers, de l’Abbaye, des Cordeliers, du Théâtre, des Carmes, Montaigne, du Collège,
  des Marronniers, Rimbaud, de la Treille, des Bleuets, Chopin, du Belvédère, des Érables, Flaubert,
  de la Colline, des Hirondelles, Cézanne, du Château, des Jardins, Verlaine, de la Prairie,
  des Noisetiers, Debussy, du Stade, des Violettes, Matisse, de la Clairière, des Ormes, Rodin,
  du Levant, des Coquelicots, George Sand, de la Tuilerie, des Saules, Ampère, du Manège, des Écoles,
  Jules Verne, de la Poste, des Platanes, Saint-Roch, du Puits, des Potiers, Notre-Dame, de la Monnaie,
  des Tisserands, Saint-Paul, du Beffroi, des Boulangers, Rabelais, de la Paix, des Capucins, Pascal,
  du Midi, des Rosiers, Renoir, de la Grange, des Aubépines, Corneille, du Couchant, des Charmes`.split(
    /,\s+/,
  );

function lane(index: number): Road {
  const kind = index < NAMESAKES.length ? 'Rue' : 'Allée';
  return { highway: 'residential', name: `${kind} ${NAMESAKES[index % NAMESAKES.length]}` };
}

/** The street that runs east from a junction. Lanes change their name at the middle column. */
export function streetEastOf([column, row]: Cell): Road {
  return MAIN_ROWS[row] ?? lane(2 * (row + LAST_ROW) + Number(column >= 0));
}

/** The street that runs north from a junction. Lanes change their name at the river. */
export function streetNorthOf([column, row]: Cell): Road {
  const rowNames = 2 * (2 * LAST_ROW + 1);
  const bank = row >= NORTH_BANK ? 0 : 2 * LAST_COLUMN + 1;
  return MAIN_COLUMNS[column] ?? lane(rowNames + bank + column + LAST_COLUMN);
}
