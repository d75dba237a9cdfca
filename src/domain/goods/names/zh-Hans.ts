import type { Vocabulary } from '../vocabulary';

export default {
  goods: {},
  others: '',
  qualifiers: '',
  signs: {
    fresh: /fresh/,
    frozen: /frozen/,
    canned: /canned/,
    dried: /dried/,
    baby: /baby/,
    pets: /pets/,
  },
} satisfies Vocabulary;
