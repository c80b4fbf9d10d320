export const ConnectionBanner = () => null;
