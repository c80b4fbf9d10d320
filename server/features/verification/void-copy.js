/**
 * An address of the signed file may have been handed out before the void. From then on it gives
 * the copy marked void, to all but the signer, who may need to show what was signed.
 */
export async function voidCopyFor({ db, provider }, file) {
  if (provider?.id === file.owner_id) return null;
  const holder = await db
    .selectFrom('prescriptions')
    .select('void_pdf_file_id')
    .where('pdf_file_id', '=', file.id)
    .executeTakeFirst();
  return holder?.void_pdf_file_id;
}
