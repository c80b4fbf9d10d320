export const callScreens = {};
