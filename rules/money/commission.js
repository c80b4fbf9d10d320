/** In hundredths of a percent. A booking keeps the rate that it was made at. */
export const COMMISSION_BPS = 2000;

export const commissionOn = (priceMinor, rateBps) => Math.floor((priceMinor * rateBps) / 10_000);
