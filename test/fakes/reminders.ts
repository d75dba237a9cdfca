export const fakeReminders = () => ({});
