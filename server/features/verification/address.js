// A code is the prescription's id and a keyed hash of it, so it needs no storing and cannot be guessed.
import { timingSafeEqual } from 'node:crypto';

const PROOF_LENGTH = 22;
const CODE = new RegExp(`^([0-9a-f-]{36})([\\w-]{${PROOF_LENGTH}})$`);

const proofOf = (vault, id) => vault.fingerprint(`verify:${id}`).slice(0, PROOF_LENGTH);

export const verifyUrlOf = ({ settings, vault }, id) =>
  `${settings.publicUrl}/verify/${id}${proofOf(vault, id)}`;

/** The prescription's id, or null for a code that we did not make. */
export function idInCode({ vault }, code) {
  const [, id, proof] = CODE.exec(code) ?? [];
  return id && timingSafeEqual(Buffer.from(proof), Buffer.from(proofOf(vault, id))) ? id : null;
}
