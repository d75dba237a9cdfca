/**
 * Every picture, in the chooser's groups and order. The names are stored, so they never change. Each is
 * a drawing in dev/pictures/drawings/, or else Fluent Emoji's name. Run `npm run pictures` after adding one.
 */
// prettier-ignore
export const PICTURE_GROUPS = {
  aisles: [
    'aisle-produce', 'aisle-bakery', 'aisle-dairy', 'aisle-meat-fish', 'aisle-staples', 'aisle-snacks',
    'snowflake', 'aisle-drinks', 'aisle-cleaning', 'aisle-toiletries', 'aisle-medicine', 'aisle-baby', 'paw',
    'paper-bag', 'basket', 'shopping-cart', 'shopping-bags', 'fridge', 'shelves', 'package',
  ],
  life: [
    'label', 'house', 'house-with-garden', 'bed', 'couch-and-lamp', 'bathtub', 'door', 'high-voltage', 'droplet',
    'fire', 'hammer-and-wrench', 'sparkles', 'seedling', 'fork-and-knife-with-plate', 'bus', 'automobile',
    'fuel-pump', 'bicycle', 'train', 'taxi', 'airplane', 'beach-with-umbrella', 'camping', 'mobile-phone',
    'laptop', 'television', 'video-game', 'headphone', 'guitar', 'artist-palette', 'admission-tickets',
    'soccer-ball', 'dumbbell', 'graduation-cap', 'books', 'stethoscope', 'tooth', 'barber-pole', 'dog-face',
    'cat-face', 'party-popper', 'christmas-tree', 'red-heart', 'slightly-smiling-face', 'dots',
  ],
  money: [
    'briefcase', 'money-bag', 'coin', 'dollar-banknote', 'credit-card', 'bank', 'classical-building',
    'chart-increasing', 'receipt', 'spiral-calendar', 'umbrella', 'shield', 'trophy', 'wrapped-gift',
    'red-envelope',
  ],
  produce: [
    'red-apple', 'green-apple', 'pear', 'banana', 'tangerine', 'grapefruit', 'lemon', 'lime', 'grapes',
    'strawberry', 'raspberry', 'blueberries', 'cherries', 'peach', 'plum', 'fig', 'persimmon', 'pomegranate',
    'melon', 'watermelon', 'pineapple', 'mango', 'kiwi-fruit', 'coconut', 'avocado', 'tomato', 'cucumber',
    'courgette', 'eggplant', 'bell-pepper', 'hot-pepper', 'pumpkin', 'ear-of-corn', 'carrot', 'radish', 'daikon',
    'beetroot', 'potato', 'roasted-sweet-potato', 'onion', 'garlic', 'ginger-root', 'leek', 'spring-onion',
    'celery', 'asparagus', 'broccoli', 'cauliflower', 'cabbage', 'napa-cabbage', 'lettuce', 'leafy-green',
    'spinach', 'herb', 'pea-pod', 'green-beans', 'bean-sprouts', 'brown-mushroom', 'olive', 'chestnut',
  ],
  breakfast: [
    'bread', 'baguette-bread', 'bread-roll', 'croissant', 'bagel', 'pretzel', 'flatbread', 'pancakes', 'waffle',
    'cereal', 'oats', 'jam', 'nut-butter', 'honey-pot', 'milk-carton', 'plant-milk', 'glass-of-milk', 'yoghurt',
    'cream', 'butter', 'tub', 'cheese-wedge', 'soft-cheese', 'egg', 'tofu',
  ],
  meat: [
    'cut-of-meat', 'poultry-leg', 'meat-on-bone', 'mince', 'sausage', 'salami', 'ham', 'bacon', 'turkey', 'duck',
    'fish', 'salmon', 'fish-tin', 'shrimp', 'fried-shrimp', 'crab', 'lobster', 'squid', 'octopus', 'oyster',
    'fish-cake-with-swirl',
  ],
  staples: [
    'flour', 'sugar', 'salt', 'pepper-mill', 'spice-jar', 'oil', 'vinegar', 'sauce-bottle', 'ketchup',
    'mayonnaise', 'mustard', 'pasta', 'spaghetti', 'cooked-rice', 'sheaf-of-rice', 'beans', 'canned-food', 'jar',
    'pickles', 'kimchi', 'seaweed',
  ],
  meals: [
    'pizza', 'hamburger', 'french-fries', 'hot-dog', 'sandwich', 'taco', 'burrito', 'tamale', 'stuffed-flatbread',
    'falafel', 'green-salad', 'cooking', 'shallow-pan-of-food', 'pot-of-food', 'fondue', 'bowl-with-spoon',
    'steaming-bowl', 'curry-rice', 'sushi', 'bento-box', 'rice-ball', 'dumpling', 'oden', 'takeout-box',
  ],
  snacks: [
    'crisps', 'crackers', 'rice-cracker', 'popcorn', 'peanuts', 'nuts', 'chocolate-bar', 'candy', 'lollipop',
    'cookie', 'fortune-cookie', 'doughnut', 'cupcake', 'shortcake', 'birthday-cake', 'pie', 'custard', 'moon-cake',
    'dango', 'ice-cream', 'soft-ice-cream', 'shaved-ice',
  ],
  drinks: [
    'water-bottle', 'juice', 'beverage-box', 'soda-can', 'cup-with-straw', 'bubble-tea', 'hot-beverage',
    'coffee-beans', 'tea-bag', 'teacup-without-handle', 'teapot', 'mate', 'beer-mug', 'wine-bottle', 'wine-glass',
    'bottle-with-popping-cork', 'sake', 'tumbler-glass', 'cocktail-glass', 'tropical-drink', 'ice',
  ],
  care: [
    'roll-of-paper', 'tissues', 'wipes', 'toothbrush', 'toothpaste', 'soap', 'shampoo', 'lotion-bottle',
    'cream-jar', 'deodorant', 'razor', 'cotton-buds', 'sanitary-pad', 'lipstick', 'nail-polish', 'hair-pick', 'sun',
    'glasses', 'pill', 'medicine-bottle', 'adhesive-bandage', 'thermometer', 'face-mask', 'syringe', 'nappy',
    'baby-bottle', 'teddy-bear', 'pet-food', 'bone',
  ],
  household: [
    'detergent', 'washing-up-liquid', 'dishwasher-tablet', 'spray-bottle', 'sponge', 'bubbles', 'broom', 'bucket',
    'gloves', 'toilet', 'plunger', 'bin-bags', 'wastebasket', 'kitchen-roll', 'foil', 'cling-film', 'kitchen-knife',
    'fork-and-knife', 'spoon', 'chopsticks', 'light-bulb', 'battery', 'electric-plug', 'flashlight', 'candle',
    'wood', 'hammer', 'screwdriver', 'nut-and-bolt', 'paintbrush', 'key', 'scissors', 'thread', 'safety-pin',
    'pen', 'pencil', 'crayon', 'notebook', 'paperclip', 'page-facing-up', 'envelope', 'newspaper', 'printer',
    'potted-plant', 'bouquet', 'tulip', 'mosquito', 'balloon', 'ribbon', 't-shirt', 'dress', 'socks',
    'running-shoe',
  ],
} as const;

export type PictureGroup = keyof typeof PICTURE_GROUPS;
export type PictureName = (typeof PICTURE_GROUPS)[PictureGroup][number];
