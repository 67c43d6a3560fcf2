export const deletionVisibility = {};
