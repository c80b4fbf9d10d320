export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 };

export const size = { touch: 44, control: 50, tabBar: 62, content: 720, form: 480, cramped: 272 };

export const shadows = {
  faint: { boxShadow: '0 1px 4px rgba(26, 43, 50, 0.06)' },
  floating: { boxShadow: '0 6px 20px rgba(26, 43, 50, 0.12)' },
};
