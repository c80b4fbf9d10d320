import { errors, jwtVerify, SignJWT } from 'jose';

export const signToken = ({ vault, clock }, audience, claims, expiresAt) =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .setIssuedAt(clock.now())
    .setExpirationTime(new Date(expiresAt))
    .sign(vault.tokenKey);

/** The claims, or null for a token that is forged, expired or meant for something else. */
export async function readToken({ vault, clock }, audience, token) {
  try {
    const options = { audience, algorithms: ['HS256'], currentDate: clock.now() };
    return (await jwtVerify(token, vault.tokenKey, options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
