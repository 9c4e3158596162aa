export const loads = {};
