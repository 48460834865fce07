import type { Sql } from '../database';

export type DrivingSide = 'left' | 'right';

const DRIVES_ON_THE_LEFT = `
  AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GY HK ID IE IM IN JE JM JP KE KI KN
  KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK PN SB SC SG SH SR SZ TC TH TK TL TO
  TT TV TZ UG VC VG VI WS ZA ZM ZW`
  .trim()
  .split(/\s+/);

/** A graph has one side of the road: that of most zones. */
export async function readDrivingSide(sql: Sql): Promise<DrivingSide> {
  const { left } = await sql.one<{ left: boolean }>(
    'SELECT 2 * count(*) FILTER (WHERE country = ANY ($1)) > count(*) AS left FROM zones',
    [DRIVES_ON_THE_LEFT],
  );
  return left ? 'left' : 'right';
}
