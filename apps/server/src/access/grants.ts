export const grantVisibility = {};
