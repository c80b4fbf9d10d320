import { StartError } from '../start-error.js';

/** Ties a database to the mode and the secret key that first used it. Gives its `installation` row. */
export async function claimInstallation(db, { mode }, vault) {
  const keyCheck = vault.fingerprint('installation');
  await db
    .insertInto('installation')
    .values({ mode, key_check: keyCheck })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();

  if (installation.mode !== mode) {
    throw new StartError(
      `This database belongs to "telepsych ${installation.mode}", so "telepsych ${mode}" will not open it.`,
    );
  }
  if (installation.key_check !== keyCheck) {
    throw new StartError('SECRET_KEY is not the key that this database was created with.');
  }
  return installation;
}
