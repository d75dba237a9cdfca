export const fakePhotos = () => ({});
