import { chance } from './ground';
import {
  between,
  type Cell,
  DISTRICTS,
  LAST_COLUMN,
  PARKS,
  type Quarter,
  SOUTH_BANK,
  TOWN_NAME,
} from './plan';
import { ring, type Survey, trace } from './survey';

const WOODS: { name: string; heart: Cell }[] = [
  { name: 'Bois de Montplaisir', heart: [-6, 19.6] },
  { name: 'Forêt de Beauregard', heart: [17, 16.5] },
  { name: 'Bois des Étangs', heart: [9, -19] },
  { name: 'Bois du Moulin', heart: [-20.5, -8.5] },
  { name: 'Bois des Vignes', heart: [-20.6, 6] },
  { name: 'Bois du Faubourg', heart: [20.8, 3] },
];

function blob(heart: Cell, radius: number): Cell[] {
  const twist = 2 * Math.PI * chance(...heart);
  return ring(
    heart,
    40,
    (angle) => radius * (1 + 0.14 * Math.sin(2 * angle + twist) + 0.1 * Math.sin(3 * angle)),
  );
}

function layRiver(survey: Survey): void {
  const reach = LAST_COLUMN + 14;
  const along = (share: number): Cell[] => [
    [-reach, SOUTH_BANK + share],
    [reach, SOUTH_BANK + share],
  ];
  const band = (inset: number): Cell[] => [...along(inset), ...along(1 - inset).reverse()];
  survey.area(band(0.05), { landuse: 'grass' });
  survey.area(band(0.17), { natural: 'water', water: 'river' });
  survey.way(trace(along(0.5)), { waterway: 'river', name: 'La Clairette' });
}

/** A pond, a cycle path around it, and a path from there to each corner. */
function layPark(survey: Survey, { name, from, to }: Quarter): void {
  const corners: Cell[] = [to, [from[0], to[1]], from, [to[0], from[1]]];
  const heart = between(from, to, 0.5);
  const width = Math.min(to[0] - from[0], to[1] - from[1]);
  const loop = blob(heart, width * 0.3);
  const path = {
    highway: 'cycleway',
    foot: 'yes',
    surface: 'asphalt',
    name: `Voie verte du ${name}`,
  };

  survey.area(corners, { leisure: 'park', name });
  if (width > 2)
    survey.area(blob([heart[0] + 0.1, heart[1] - 0.3], width * 0.12), { natural: 'water' });
  survey.area(loop, path);
  corners.forEach((corner, index) => {
    const entry = loop[((2 * index + 1) * loop.length) / 8];
    if (entry) survey.way(trace([corner, entry]), path);
  });
}

export function layLandscape(survey: Survey): void {
  layRiver(survey);
  for (const park of PARKS) layPark(survey, park);
  for (const { name, heart } of WOODS) survey.area(blob(heart, 3.6), { natural: 'wood', name });
  for (const { name, heart } of DISTRICTS) survey.node(heart, { place: 'suburb', name });
  survey.node([0.5, 6.5], { place: 'town', name: TOWN_NAME });
}
