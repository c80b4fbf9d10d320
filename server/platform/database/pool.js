/** Loads only the driver that is needed, and none of the server, so that a start can call it first. */
export async function openPool({ databaseUrl, dataDir }, log) {
  if (databaseUrl) return (await import('./postgres.js')).openPostgresPool(databaseUrl, log);
  return (await import('./embedded.js')).openEmbeddedPool(dataDir, log);
}
