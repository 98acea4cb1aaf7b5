import type {DescriptorDefinition} from './definitions';

export const MALT: DescriptorDefinition[] = [
  {key: 'grainy', name: 'Grainy', term: 'grainy', reference: 'raw barley, cereal'},
  {key: 'bready', name: 'Bready', term: 'bready', reference: 'fresh white bread'},
  {key: 'caramel', name: 'Caramel', term: 'caramel', reference: 'caramel candy, cooked sugar'},
  {key: 'toasty', name: 'Toasty', term: 'toasty', reference: 'toasted bread'},
  {key: 'biscuit', name: 'Biscuit', term: 'biscuity', reference: 'digestive biscuit'},
  {key: 'cracker', name: 'Cracker', term: 'crackery', reference: 'water cracker'},
  {key: 'doughy', name: 'Doughy', term: 'doughy', reference: 'unbaked bread'},
  {key: 'bread_crust', name: 'Bread crust', term: 'bread-crust', reference: 'dark crust, pretzel'},
  {key: 'honey', name: 'Honey', term: 'honeyed', reference: 'light honey'},
  {key: 'sweet_malt', name: 'Sweet malt', term: 'sweet', reference: 'malted milk'},
  {key: 'nutty', name: 'Nutty', term: 'nutty', reference: 'hazelnut, almond'},
  {key: 'toffee', name: 'Toffee', term: 'toffee', reference: 'hard toffee, fudge'},
  {key: 'molasses', name: 'Molasses', term: 'molasses-like', reference: 'treacle, dark syrup', isStrong: true},
  {key: 'chocolate', name: 'Chocolate', term: 'chocolatey', reference: 'cocoa, dark chocolate', isStrong: true},
  {key: 'coffee', name: 'Coffee', term: 'coffee-like', reference: 'espresso, mocha', isStrong: true},
  {key: 'roast', name: 'Roast', term: 'roasty', reference: 'roasted barley, dark toast', isStrong: true},
  {key: 'burnt', name: 'Burnt', term: 'burnt', reference: 'charcoal, blackened toast', isStrong: true},
  {key: 'licorice', name: 'Licorice', term: 'licorice-like', reference: 'black licorice, anise', isStrong: true},
  {key: 'wheat', name: 'Wheat', term: 'wheaty', reference: 'flour, wheat bread'},
  {key: 'rye', name: 'Rye', term: 'rye', reference: 'rye bread, pumpernickel'},
  {key: 'oat', name: 'Oat', term: 'oaty', reference: 'porridge, granola'},
  {key: 'corn', name: 'Corn', term: 'corn-like', reference: 'corn flakes, polenta'},
];

export const HOPS: DescriptorDefinition[] = [
  {key: 'citrus', name: 'Citrus', term: 'citrus', reference: 'grapefruit, orange, lemon'},
  {key: 'pine', name: 'Pine', term: 'pine', reference: 'pine needles'},
  {key: 'tropical', name: 'Tropical', term: 'tropical', reference: 'mango, passion fruit'},
  {key: 'floral', name: 'Floral', term: 'floral', reference: 'blossom, geranium'},
  {key: 'stone_fruit', name: 'Stone fruit', term: 'stone-fruit', reference: 'peach, apricot'},
  {key: 'resin', name: 'Resin', term: 'resinous', reference: 'sap, evergreen pitch'},
  {key: 'spicy', name: 'Spicy', term: 'spicy', reference: 'noble hops, mild pepper'},
  {key: 'herbal', name: 'Herbal', term: 'herbal', reference: 'thyme, sage'},
  {key: 'earthy', name: 'Earthy', term: 'earthy', reference: 'forest floor'},
  {key: 'berry', name: 'Berry', term: 'berry', reference: 'blackcurrant, blueberry'},
  {key: 'melon', name: 'Melon', term: 'melon', reference: 'cantaloupe, honeydew'},
  {key: 'white_grape', name: 'White grape', term: 'white-grape', reference: 'gooseberry, white wine'},
  {key: 'dank', name: 'Dank', term: 'dank', reference: 'cannabis'},
  {key: 'woody', name: 'Woody', term: 'woody', reference: 'cedar, bark'},
  {key: 'minty', name: 'Minty', term: 'minty', reference: 'spearmint'},
  {key: 'tea', name: 'Tea', term: 'tea-like', reference: 'black tea, bergamot'},
];

export const ESTERS: DescriptorDefinition[] = [
  {key: 'apple', name: 'Apple', term: 'apple', reference: 'ripe red apple'},
  {key: 'pear', name: 'Pear', term: 'pear', reference: 'ripe pear, pear drops'},
  {key: 'banana', name: 'Banana', term: 'banana', reference: 'ripe banana, banana candy', isStrong: true},
  {key: 'orange', name: 'Orange', term: 'orange', reference: 'orange, lemon, marmalade'},
  {key: 'apricot', name: 'Apricot', term: 'apricot', reference: 'apricot, peach'},
  {key: 'red_fruit', name: 'Red fruit', term: 'red-fruit', reference: 'strawberry, cherry, red currant'},
  {key: 'plum', name: 'Plum', term: 'plum', reference: 'dark fruit, black cherry'},
  {key: 'raisin', name: 'Raisin', term: 'raisin', reference: 'dried fruit, prune'},
  {key: 'fig', name: 'Fig', term: 'fig', reference: 'dried fig, date'},
  {key: 'pineapple', name: 'Pineapple', term: 'pineapple', reference: 'ripe tropical fruit'},
  {key: 'bubblegum', name: 'Bubblegum', term: 'bubblegum', reference: 'pink chewing gum', isStrong: true},
  {key: 'rose', name: 'Rose', term: 'rose', reference: 'rose petals, perfume'},
];

export const PHENOLS: DescriptorDefinition[] = [
  {key: 'clove', name: 'Clove', term: 'clove', reference: 'whole cloves', isStrong: true},
  {key: 'pepper', name: 'Pepper', term: 'pepper', reference: 'black or white pepper', isStrong: true},
  {key: 'allspice', name: 'Allspice', term: 'allspice', reference: 'nutmeg, spice cake', isStrong: true},
  {key: 'smoke', name: 'Smoke', term: 'smoke', reference: 'campfire, smoked ham', isStrong: true},
  {key: 'peat', name: 'Peat', term: 'peat smoke', reference: 'peated whisky, tar', isStrong: true},
];

export const SOURNESS: DescriptorDefinition[] = [
  {key: 'sourness', name: 'Sourness', term: 'sourness', reference: 'yogurt, lemon juice', isStrong: true},
  {key: 'acetic', name: 'Acetic', term: 'acetic character', reference: 'vinegar', isStrong: true},
  {key: 'brett', name: 'Brett', term: 'Brett character', reference: 'funk, farmyard, overripe fruit', isStrong: true},
  {key: 'barnyard', name: 'Barnyard', term: 'barnyard funk', reference: 'stable, goat', isStrong: true},
  {key: 'horse_blanket', name: 'Horse blanket', term: 'horse-blanket funk', reference: 'sweaty saddle', isStrong: true},
  {key: 'leather', name: 'Leather', term: 'leather', reference: 'old leather', isStrong: true},
  {key: 'hay', name: 'Hay', term: 'hay character', reference: 'dry straw'},
  {key: 'sourdough', name: 'Sourdough', term: 'sourdough character', reference: 'sourdough starter', isStrong: true},
];

export const INGREDIENTS: DescriptorDefinition[] = [
  {key: 'fruit', name: 'Added fruit', term: 'added fruit', reference: 'any declared fruit', isStrong: true},
  {
    key: 'spice',
    name: 'Added spice',
    term: 'added spice',
    reference: 'any declared spice, herb or vegetable',
    isStrong: true,
  },
  {key: 'cherry', name: 'Cherry', term: 'cherry', reference: 'sweet or sour cherries', isStrong: true},
  {key: 'raspberry', name: 'Raspberry', term: 'raspberry', reference: 'raspberries, berry jam', isStrong: true},
  {key: 'peach', name: 'Peach', term: 'peach', reference: 'peaches, nectarines', isStrong: true},
  {key: 'mango', name: 'Mango', term: 'mango', reference: 'mango, tropical fruit pulp', isStrong: true},
  {key: 'citrus_peel', name: 'Citrus peel', term: 'citrus peel', reference: 'orange peel, lemon zest', isStrong: true},
  {key: 'grape', name: 'Grape', term: 'grape', reference: 'grape must', isStrong: true},
  {key: 'coconut', name: 'Coconut', term: 'coconut', reference: 'toasted coconut', isStrong: true},
  {key: 'coriander', name: 'Coriander', term: 'coriander', reference: 'crushed coriander seed', isStrong: true},
  {key: 'cinnamon', name: 'Cinnamon', term: 'cinnamon', reference: 'cinnamon stick, pie spice', isStrong: true},
  {key: 'ginger', name: 'Ginger', term: 'ginger', reference: 'ginger root, gingerbread', isStrong: true},
  {key: 'chili', name: 'Chili', term: 'chili', reference: 'chili pepper', isStrong: true},
  {key: 'herbs', name: 'Herbs', term: 'herb character', reference: 'basil, chamomile, heather', isStrong: true},
  {key: 'juniper', name: 'Juniper', term: 'juniper', reference: 'gin, juniper twigs', isStrong: true},
  {key: 'pumpkin', name: 'Pumpkin', term: 'pumpkin', reference: 'baked squash', isStrong: true},
  {key: 'coffee_bean', name: 'Coffee bean', term: 'added coffee', reference: 'cold brew', isStrong: true},
  {key: 'cacao', name: 'Cacao', term: 'cacao', reference: 'cacao nibs', isStrong: true},
  {key: 'maple', name: 'Maple', term: 'maple', reference: 'maple syrup', isStrong: true},
  {key: 'sugar', name: 'Brewing sugar', term: 'sugar character', reference: 'candi sugar, brown sugar, added honey'},
  {
    key: 'lactose',
    name: 'Lactose',
    term: 'lactose sweetness',
    reference: 'sweetened cream',
    isStrong: true,
    isFlavorOnly: true,
  },
  {key: 'salt', name: 'Salt', term: 'saltiness', reference: 'sea salt, brine', isStrong: true},
];

export const WOOD: DescriptorDefinition[] = [
  {key: 'oak', name: 'Oak', term: 'oak', reference: 'barrel, fresh-cut wood', isStrong: true},
  {key: 'vanilla', name: 'Vanilla', term: 'vanilla', reference: 'vanilla bean, custard', isStrong: true},
  {key: 'char', name: 'Barrel char', term: 'barrel char', reference: 'toasted staves', isStrong: true},
  {key: 'spirit', name: 'Spirit', term: 'spirit character', reference: 'bourbon, whisky, rum', isStrong: true},
  {key: 'sherry', name: 'Sherry', term: 'sherry character', reference: 'sherry, madeira', isStrong: true},
  {key: 'vinous', name: 'Vinous', term: 'vinous character', reference: 'red wine, port', isStrong: true},
  {key: 'tobacco', name: 'Tobacco', term: 'tobacco', reference: 'pipe tobacco', isStrong: true},
];

export const OTHER: DescriptorDefinition[] = [
  {key: 'alcohol', name: 'Alcohol', term: 'alcohol', reference: 'clean, sweet or spicy ethanol', isStrong: true},
  {key: 'mineral', name: 'Mineral', term: 'minerality', reference: 'wet stone, flint'},
];

export const PALATE: DescriptorDefinition[] = [
  {key: 'smooth', name: 'Smooth', term: 'smoothness', reference: 'soft, without rough edges'},
  {key: 'silky', name: 'Silky', term: 'silkiness', reference: 'velvet, oat milk'},
  {key: 'crisp', name: 'Crisp', term: 'crispness', reference: 'a clean, quick snap'},
  {key: 'chewy', name: 'Chewy', term: 'chewiness', reference: 'thick, mouth-filling'},
  {key: 'viscous', name: 'Viscous', term: 'viscosity', reference: 'syrup, coating the tongue', isStrong: true},
  {key: 'prickly', name: 'Carbonic bite', term: 'carbonic bite', reference: 'prickle of soda water'},
  {key: 'puckering', name: 'Puckering', term: 'puckering acidity', reference: 'biting a lemon', isStrong: true},
  {key: 'tannic', name: 'Tannic', term: 'tannin', reference: 'red wine, fruit skins', isStrong: true},
  {key: 'chili_heat', name: 'Chili heat', term: 'chili heat', reference: 'hot pepper burn', isStrong: true},
];

export const VISUAL: DescriptorDefinition[] = [
  {key: 'hue', name: 'Hue', term: 'hue', reference: 'a tint from fruit or malt', scaleId: 'hue'},
  {key: 'lacing', name: 'Lacing', term: 'lacing', reference: 'foam that clings to the glass'},
  {key: 'effervescence', name: 'Effervescence', term: 'effervescence', reference: 'streams of rising bubbles'},
  {key: 'legs', name: 'Legs', term: 'leg formation', reference: 'droplets that run down the glass'},
];
