export const biometrics = {
  enrol: async () => {},
  isEnrolled: async () => false,
  confirm: async () => false,
  forget: async () => {},
};
