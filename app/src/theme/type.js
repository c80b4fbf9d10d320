export const fonts = {
  regular: 'IBMPlexSansArabic-Regular',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
};

const style = (fontSize, lineHeight, fontFamily) => ({ fontSize, lineHeight, fontFamily });

/** Large type grows less than body text, as it does in the phones' own styles. */
export const mostScale = { display: 1.4, headline: 1.5, title: 1.6, heading: 1.8 };

export const typeScale = {
  display: style(28, 40, fonts.bold),
  headline: style(24, 34, fonts.bold),
  title: style(20, 30, fonts.bold),
  heading: style(18, 26, fonts.semibold),
  strong: style(16, 24, fonts.semibold),
  body: style(16, 24, fonts.regular),
  small: style(14, 20, fonts.regular),
  label: style(13, 20, fonts.semibold),
  caption: style(12, 16, fonts.regular),
};
