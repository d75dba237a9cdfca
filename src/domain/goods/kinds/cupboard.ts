import { shelf } from './shelf';

/** Food and drink that keep for months. */
export const CUPBOARD = {
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 730, opened: 365 },
    { rice: 'cooked-rice', pasta: 'spaghetti', pulses: null, beans: 'beans', grain: null },
  ),
  ...shelf('staples', { place: 'pantry', fresh: 240 }, { noodles: 'steaming-bowl' }),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 365, opened: 180 },
    { flour: null, baking: null, driedFood: null, seaweed: null, stock: null, seeds: null, mix: null },
  ),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 270, opened: 90 },
    { cereal: 'bowl-with-spoon', oats: 'bowl-with-spoon' },
  ),
  ...shelf('staples', { place: 'pantry' }, { salt: 'salt', sugar: null, vinegar: null }),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 730, opened: 365 },
    { honey: 'honey-pot', syrup: null, spice: null, blackPepper: null, driedHerb: null },
  ),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 540, opened: 180 },
    {
      oil: null,
      oliveOil: null,
      soySauce: null,
      ketchup: null,
      mustard: null,
      condiment: null,
      paste: null,
      jam: 'jar',
    },
  ),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 270, opened: 60 },
    { mayonnaise: null, dressing: null, spread: 'jar', peanutButter: 'jar' },
  ),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 365, opened: 30 },
    { pickles: null, olives: 'olive', curry: 'curry-rice' },
  ),
  ...shelf('staples', { place: 'pantry', fresh: 365, opened: 5, frozen: 90 }, { sauce: null }),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 730, opened: 4, frozen: 60 },
    { can: 'canned-food', soup: 'canned-food' },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 270 },
    { chocolate: 'chocolate-bar', sweets: 'candy', lollipop: 'lollipop', gum: null },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 120, opened: 21 },
    { biscuit: 'cookie', cracker: null, riceCracker: 'rice-cracker', snack: null },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 60, opened: 10 },
    { crisps: null, popcorn: 'popcorn', pretzels: 'pretzel' },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 180, opened: 60 },
    { nuts: null, peanuts: 'peanuts', driedFruit: null },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 14, opened: 3 },
    { mooncake: 'moon-cake', dango: 'dango', confection: null },
  ),
  ...shelf('drinks', { place: 'pantry', fresh: 365 }, { water: null }),
  ...shelf('drinks', { place: 'pantry', fresh: 270, opened: 3 }, { softDrink: 'cup-with-straw' }),
  ...shelf('drinks', { place: 'fridge', fresh: 21, opened: 7, frozen: 240 }, { juice: 'beverage-box' }),
  ...shelf('drinks', { place: 'pantry', fresh: 270, opened: 30 }, { coffee: 'hot-beverage' }),
  ...shelf(
    'drinks',
    { place: 'pantry', fresh: 540, opened: 270 },
    { tea: 'teacup-without-handle', cocoa: 'hot-beverage' },
  ),
  ...shelf('drinks', { place: 'pantry', fresh: 180, opened: 1 }, { beer: 'beer-mug', cider: null }),
  ...shelf(
    'drinks',
    { place: 'pantry', fresh: 730, opened: 4 },
    { wine: 'wine-glass', sparklingWine: 'bottle-with-popping-cork', sake: 'sake' },
  ),
  ...shelf('drinks', { place: 'pantry' }, { spirits: 'tumbler-glass' }),
};
