// prettier-ignore
export const ROWS = {
  categories: [{ id: 'animals', scope: 'expense', name: 'Pets 🐾', icon: 'paw', sort_order: 30 }],
};
