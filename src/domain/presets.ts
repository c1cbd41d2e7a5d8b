import type { Category, SupplyCategory, Unit } from './item';

export interface Preset {
  category: Category;
  /** A usual pack size, counted in the unit that people use one at a time. */
  quantity: number;
  unit: Unit;
  unitAmount: number;
  /** The low end of the product's typical range. `null` is "No expiry". */
  shelfLifeMonths: number | null;
}

/** Generic products, most common first. Their names are in the i18n catalogs. */
// prettier-ignore
export const PRESETS = {
  water2L:            { category: 'water',   quantity: 6,  unit: 'bottle', unitAmount: 2,     shelfLifeMonths: 24 },
  packRice:           { category: 'staple',  quantity: 10, unit: 'pack',   unitAmount: 1,     shelfLifeMonths: 10 },
  toiletKit:          { category: 'toilet',  quantity: 50, unit: 'piece',  unitAmount: 1,     shelfLifeMonths: 120 },
  cannedTuna:         { category: 'side',    quantity: 4,  unit: 'can',    unitAmount: 0,     shelfLifeMonths: 36 },
  alkalineBatteries:  { category: 'battery', quantity: 8,  unit: 'piece',  unitAmount: 0,     shelfLifeMonths: 60 },
  gasCanister:        { category: 'other',   quantity: 3,  unit: 'can',    unitAmount: 0,     shelfLifeMonths: 84 },
  alphaRice:          { category: 'staple',  quantity: 12, unit: 'pack',   unitAmount: 1,     shelfLifeMonths: 60 },
  cupNoodles:         { category: 'staple',  quantity: 6,  unit: 'cup',    unitAmount: 1,     shelfLifeMonths: 6 },
  curryPouch:         { category: 'side',    quantity: 4,  unit: 'pack',   unitAmount: 0,     shelfLifeMonths: 12 },
  water500mL:         { category: 'water',   quantity: 24, unit: 'bottle', unitAmount: 0.5,   shelfLifeMonths: 12 },
  fiveYearWater2L:    { category: 'water',   quantity: 6,  unit: 'bottle', unitAmount: 2,     shelfLifeMonths: 60 },
  fiveYearWater500mL: { category: 'water',   quantity: 24, unit: 'bottle', unitAmount: 0.5,   shelfLifeMonths: 60 },
  tenYearWater2L:     { category: 'water',   quantity: 6,  unit: 'bottle', unitAmount: 2,     shelfLifeMonths: 120 },
  waterGallon:        { category: 'water',   quantity: 4,  unit: 'bottle', unitAmount: 3.785, shelfLifeMonths: 24 },
  freezeDriedRice:    { category: 'staple',  quantity: 6,  unit: 'pack',   unitAmount: 1,     shelfLifeMonths: 84 },
  rice2kg:            { category: 'staple',  quantity: 1,  unit: 'bag',    unitAmount: 27,    shelfLifeMonths: 24 },
  ricePorridge:       { category: 'staple',  quantity: 6,  unit: 'pack',   unitAmount: 1,     shelfLifeMonths: 12 },
  cannedBread:        { category: 'staple',  quantity: 6,  unit: 'can',    unitAmount: 1,     shelfLifeMonths: 36 },
  hardtack:           { category: 'staple',  quantity: 4,  unit: 'can',    unitAmount: 1,     shelfLifeMonths: 60 },
  instantNoodles:     { category: 'staple',  quantity: 5,  unit: 'bag',    unitAmount: 1,     shelfLifeMonths: 8 },
  pasta:              { category: 'staple',  quantity: 2,  unit: 'bag',    unitAmount: 6,     shelfLifeMonths: 24 },
  driedNoodles:       { category: 'staple',  quantity: 2,  unit: 'bag',    unitAmount: 3,     shelfLifeMonths: 12 },
  riceCakes:          { category: 'staple',  quantity: 1,  unit: 'bag',    unitAmount: 10,    shelfLifeMonths: 12 },
  cereal:             { category: 'staple',  quantity: 1,  unit: 'bag',    unitAmount: 10,    shelfLifeMonths: 6 },
  crackers:           { category: 'staple',  quantity: 2,  unit: 'box',    unitAmount: 2,     shelfLifeMonths: 8 },
  cannedMackerel:     { category: 'side',    quantity: 4,  unit: 'can',    unitAmount: 0,     shelfLifeMonths: 24 },
  cannedChicken:      { category: 'side',    quantity: 4,  unit: 'can',    unitAmount: 0,     shelfLifeMonths: 24 },
  luncheonMeat:       { category: 'side',    quantity: 2,  unit: 'can',    unitAmount: 0,     shelfLifeMonths: 36 },
  cannedBeans:        { category: 'side',    quantity: 4,  unit: 'can',    unitAmount: 0,     shelfLifeMonths: 24 },
  cannedFruit:        { category: 'side',    quantity: 3,  unit: 'can',    unitAmount: 0,     shelfLifeMonths: 12 },
  instantSoup:        { category: 'side',    quantity: 10, unit: 'pack',   unitAmount: 0,     shelfLifeMonths: 12 },
  vegetableJuice:     { category: 'side',    quantity: 12, unit: 'pack',   unitAmount: 0,     shelfLifeMonths: 9 },
  yokan:              { category: 'side',    quantity: 5,  unit: 'piece',  unitAmount: 0,     shelfLifeMonths: 66 },
  biscuits:           { category: 'side',    quantity: 2,  unit: 'can',    unitAmount: 0,     shelfLifeMonths: 60 },
  energyBars:         { category: 'side',    quantity: 6,  unit: 'box',    unitAmount: 0,     shelfLifeMonths: 6 },
  peanutButter:       { category: 'side',    quantity: 1,  unit: 'piece',  unitAmount: 0,     shelfLifeMonths: 6 },
  longLifeMilk:       { category: 'side',    quantity: 4,  unit: 'pack',   unitAmount: 0,     shelfLifeMonths: 6 },
  coinBatteries:      { category: 'battery', quantity: 4,  unit: 'piece',  unitAmount: 0,     shelfLifeMonths: 60 },
  powerBank:          { category: 'battery', quantity: 1,  unit: 'piece',  unitAmount: 0,     shelfLifeMonths: null },
  gasStove:           { category: 'other',   quantity: 1,  unit: 'piece',  unitAmount: 0,     shelfLifeMonths: 120 },
  liquidFormula:      { category: 'other',   quantity: 6,  unit: 'can',    unitAmount: 0,     shelfLifeMonths: 6 },
  wetWipes:           { category: 'other',   quantity: 3,  unit: 'pack',   unitAmount: 0,     shelfLifeMonths: 24 },
  handWarmers:        { category: 'other',   quantity: 10, unit: 'piece',  unitAmount: 0,     shelfLifeMonths: 24 },
  flashlight:         { category: 'other',   quantity: 1,  unit: 'piece',  unitAmount: 0,     shelfLifeMonths: null },
} satisfies Record<string, Preset>;

export type PresetId = keyof typeof PRESETS;

export const PRESET_IDS = Object.keys(PRESETS) as PresetId[];

/** The product that the app offers first for each supply meter. */
export const STARTER_PRESET_IDS: Record<SupplyCategory, PresetId> = {
  water: 'water2L',
  staple: 'packRice',
  toilet: 'toiletKit',
};
