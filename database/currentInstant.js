/** Returns the time of the device's clock as an ISO 8601 string in UTC. */
export function getCurrentInstant(database) {
  return new Date(database.getTime()).toISOString();
}
