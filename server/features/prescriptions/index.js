export const prescriptions = { name: 'prescriptions' };
