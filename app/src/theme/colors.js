// Text and fills use a deeper shade than the brand's light teal, which fails contrast under white.
export const colors = {
  teal: '#27798D',
  tealDeep: '#005F73',
  tealLight: '#5DBCD2',
  tint: '#E8F7FA',
  tintBorder: '#B8E4EE',
  wash: '#F9FDFE',
  page: '#F4F7F8',
  card: '#FFFFFF',
  muted: '#F0F4F5',
  border: '#E8ECEE',
  fieldBorder: '#87969D',
  ink: '#1A2B32',
  secondary: '#5C6B73',
  onFill: '#FFFFFF',
  success: '#17663A',
  warning: '#7A4B00',
  danger: '#B3261E',
  callPage: '#0F172A',
  callTile: '#1E293B',
  onCallMuted: '#CBD5E1',
  scrim: 'rgba(15, 23, 42, 0.45)',
  clear: 'transparent',
};

/** A status is dark text on its own pastel, and always has a word or an icon too. */
export const tones = {
  neutral: { text: colors.secondary, fill: colors.muted, edge: colors.border, icon: 'information-outline' },
  info: { text: colors.tealDeep, fill: colors.tint, edge: colors.tintBorder, icon: 'information-outline' },
  success: { text: colors.success, fill: '#E5F5EB', edge: '#B5E0C4', icon: 'check-circle-outline' },
  warning: { text: colors.warning, fill: '#FFF4DE', edge: '#F3D9A0', icon: 'alert-outline' },
  danger: { text: colors.danger, fill: '#FDECEA', edge: '#F4C3BE', icon: 'alert-circle-outline' },
};
