import type { PhotoStore } from '@/services/photos';

export const devicePhotos = {} as PhotoStore;
