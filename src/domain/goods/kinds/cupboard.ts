import { shelf } from './shelf';

/** Food and drink that keep for months. */
export const CUPBOARD = {
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 730, opened: 365 },
    { rice: 'cooked-rice', pasta: 'pasta', pulses: null, beans: 'beans', grain: null },
  ),
  ...shelf('staples', { place: 'pantry', fresh: 240 }, { noodles: 'steaming-bowl' }),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 365, opened: 180 },
    {
      flour: 'flour',
      baking: null,
      driedFood: null,
      seaweed: 'seaweed',
      stock: null,
      seeds: null,
      mix: null,
    },
  ),
  ...shelf('bakery', { place: 'pantry', fresh: 270, opened: 90 }, { cereal: 'cereal', oats: 'oats' }),
  ...shelf(
    'staples',
    { place: 'pantry' },
    { salt: 'salt', sugar: 'sugar', vinegar: 'vinegar', sweetener: null },
  ),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 730, opened: 365 },
    {
      honey: 'honey-pot',
      syrup: null,
      spice: 'spice-jar',
      blackPepper: 'pepper-mill',
      driedHerb: 'spice-jar',
    },
  ),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 540, opened: 180 },
    {
      oil: 'oil',
      oliveOil: 'oil',
      soySauce: 'sauce-bottle',
      ketchup: 'ketchup',
      mustard: 'mustard',
      condiment: null,
      paste: null,
      jam: 'jam',
    },
  ),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 270, opened: 60 },
    { mayonnaise: 'mayonnaise', dressing: null, spread: 'jar', peanutButter: 'nut-butter' },
  ),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 365, opened: 30 },
    { pickles: 'pickles', preserve: null, olives: 'olive', curry: 'curry-rice' },
  ),
  ...shelf('staples', { place: 'pantry', fresh: 365, opened: 5, frozen: 90 }, { sauce: null }),
  ...shelf(
    'staples',
    { place: 'pantry', fresh: 730, opened: 4, frozen: 60 },
    { cannedTomatoes: 'canned-food', can: null, cannedFish: 'fish-tin', soup: 'pot-of-food' },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 270 },
    { chocolate: 'chocolate-bar', sweets: 'candy', lollipop: 'lollipop', gum: null },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 120, opened: 21 },
    { biscuit: 'cookie', cracker: 'crackers', riceCracker: 'rice-cracker', snack: null },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 60, opened: 10 },
    { crisps: 'crisps', popcorn: 'popcorn', pretzels: 'pretzel' },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 180, opened: 60 },
    { nuts: 'nuts', peanuts: 'peanuts', driedFruit: null },
  ),
  ...shelf(
    'snacks',
    { place: 'pantry', fresh: 14, opened: 3 },
    { mooncake: 'moon-cake', dango: 'dango', confection: null },
  ),
  ...shelf('drinks', { place: 'pantry', fresh: 365 }, { water: 'water-bottle' }),
  ...shelf('drinks', { place: 'pantry', fresh: 270, opened: 3 }, { softDrink: 'soda-can', drink: null }),
  ...shelf('drinks', { place: 'fridge', fresh: 21, opened: 7, frozen: 240 }, { juice: 'juice' }),
  ...shelf('drinks', { place: 'pantry', fresh: 270, opened: 30 }, { coffee: 'hot-beverage' }),
  ...shelf(
    'drinks',
    { place: 'pantry', fresh: 540, opened: 270 },
    { tea: 'tea-bag', greenTea: 'teacup-without-handle', cocoa: 'hot-beverage' },
  ),
  ...shelf('drinks', { place: 'pantry', fresh: 180, opened: 1 }, { beer: 'beer-mug', cider: null }),
  ...shelf(
    'drinks',
    { place: 'pantry', fresh: 730, opened: 4 },
    { wine: 'wine-bottle', sparklingWine: 'bottle-with-popping-cork', sake: 'sake' },
  ),
  ...shelf('drinks', { place: 'pantry' }, { spirits: 'tumbler-glass' }),
};
