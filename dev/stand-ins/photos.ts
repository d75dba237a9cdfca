import type { PhotoStore } from '@/services/photos';

export const browserPhotos = {} as PhotoStore;
