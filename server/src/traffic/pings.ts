/** A column that holds a rider's usable pings as fixes. The arguments are SQL expressions. */
export function pingsBetween(riderId: string, from: string, to: string): string {
  return `to_json(ARRAY(
    SELECT json_build_object('lat', lat, 'lng', lng, 'atS', date_part('epoch', ping.corrected_at))
      FROM location_pings ping
     WHERE ping.rider_id = ${riderId} AND usable AND ping.corrected_at BETWEEN ${from} AND ${to}))`;
}
