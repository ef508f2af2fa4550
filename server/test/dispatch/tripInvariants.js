const ACTIVE = `('searching', 'accepted', 'started')`;

// Each query returns the rows that violate the invariant that names it.
const VIOLATION_QUERIES = {
  'a user has at most one active trip': `
    SELECT user_id FROM trips, unnest(ARRAY[customer_id, driver_id]) AS user_id
    WHERE status IN ${ACTIVE} AND user_id IS NOT NULL GROUP BY user_id HAVING count(*) > 1`,
  'the parties of an active trip keep their roles': `
    SELECT trips.id FROM trips JOIN users ON users.id IN (customer_id, driver_id)
    WHERE status IN ${ACTIVE}
      AND role <> CASE users.id WHEN customer_id THEN 'customer' ELSE 'driver' END`,
  'a blocked user has no searching trip and drives no trip': `
    SELECT trips.id FROM trips JOIN users ON users.id = coalesce(driver_id, customer_id)
    WHERE status IN ${ACTIVE} AND blocked`,
  "a trip's only accepted offer is its driver's": `
    SELECT id FROM trips
    WHERE array_remove(ARRAY[driver_id], NULL) <> ARRAY(
      SELECT driver_id FROM trip_offers WHERE trip_id = trips.id AND response = 'accepted'
    )`,
  'only a searching trip has pending offers, and at most max_drivers': `
    SELECT id FROM trips JOIN trip_offers ON trip_id = id AND response = 'pending'
    GROUP BY id HAVING status <> 'searching' OR count(*) > max_drivers`,
  'only an available driver without a trip has pending offers': `
    SELECT user_id FROM trip_offers JOIN driver_profiles ON user_id = driver_id
    WHERE response = 'pending' AND (
      NOT available OR user_id IN (SELECT driver_id FROM trips WHERE status IN ${ACTIVE})
    )`,
  'an available user is an unblocked driver': `
    SELECT id FROM users JOIN driver_profiles ON user_id = id
    WHERE available AND (blocked OR role <> 'driver')`,
};

/** Returns the names of the invariants that the stored trips and offers violate. */
export async function listViolatedInvariants(database) {
  const violatedNames = [];
  for (const [name, sql] of Object.entries(VIOLATION_QUERIES)) {
    if (await database.queryRow(sql)) violatedNames.push(name);
  }
  return violatedNames;
}
