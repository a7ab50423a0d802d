import type { IconName } from '../../components/Icon';
import { GOAL_DEFINITIONS, type GoalKind } from '../../domain/goalCatalog';
import type { GoalArea } from '../../domain/records';
import type { Tone } from '../../theme/colors';

const AREA_TONES: Record<GoalArea, Tone> = {
  exercise: 'accent',
  nutrition: 'normal',
  relaxation: 'violet',
};

const KIND_ICONS: Record<GoalKind, IconName> = {
  steps: 'walk',
  fruitVegetables: 'food-apple-outline',
  lowSalt: 'shaker-outline',
  breathing: 'meditation',
  activeMinutes: 'bike',
  alcoholFree: 'glass-cocktail-off',
  walk: 'shoe-sneaker',
  homeCooking: 'pot-steam-outline',
  strength: 'dumbbell',
  outdoors: 'tree-outline',
  wholeGrains: 'barley',
  screenFreeEvening: 'television-off',
  unsweetenedDrinks: 'cup-water',
  walkAfterMeal: 'silverware-fork-knife',
  balance: 'yoga',
};

export function getGoalAppearance(kind: GoalKind) {
  return {
    icon: KIND_ICONS[kind],
    tone: AREA_TONES[GOAL_DEFINITIONS[kind].area],
  };
}
