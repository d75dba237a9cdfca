export const fakeBackups = () => ({});
