export const sumValues = values =>
  values.reduce((sum, value) => sum + value, 0);
