/** A complete line that raises no warning. */
export const SERTRALINE = {
  name: 'Sertraline',
  dose: '50 mg',
  form: 'tablet',
  frequency: 'once_daily',
  duration_days: 30,
  quantity: 30,
};
