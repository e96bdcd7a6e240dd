import type { Department } from '../../domain/department';
import { BABY_PET } from './babyPet';
import { BUILDING } from './building';
import { CLOTHING } from './clothing';
import { DAIRY_BAKERY } from './dairyBakery';
import { ELECTRICAL } from './electrical';
import { ERRANDS } from './errands';
import { EVERYDAY } from './everyday';
import { FASTENERS } from './fasteners';
import { GARDEN } from './garden';
import { HOME } from './home';
import { HOUSEHOLD } from './household';
import { LEISURE } from './leisure';
import { MEAT_SEAFOOD } from './meatSeafood';
import { MEDICAL_SUPPLIES } from './medicalSupplies';
import { MEDICINE } from './medicine';
import { PANTRY } from './pantry';
import { PERSONAL_CARE } from './personalCare';
import { PLUMBING } from './plumbing';
import { PRODUCE } from './produce';
import { SNACKS_DRINKS } from './snacksDrinks';
import { SUPPLEMENTS } from './supplements';
import { TOOLS } from './tools';
import { TOPICS } from './topics';
import { WORKSHOP } from './workshop';

/** Suggestions rank by entry order, so `EVERYDAY` comes first. */
export const DEPARTMENTS: Department[] = [
  ...EVERYDAY,
  ...PRODUCE,
  ...MEAT_SEAFOOD,
  ...DAIRY_BAKERY,
  ...PANTRY,
  ...SNACKS_DRINKS,
  ...MEDICINE,
  ...SUPPLEMENTS,
  ...MEDICAL_SUPPLIES,
  ...PERSONAL_CARE,
  ...HOUSEHOLD,
  ...BABY_PET,
  ...TOOLS,
  ...WORKSHOP,
  ...FASTENERS,
  ...PLUMBING,
  ...ELECTRICAL,
  ...BUILDING,
  ...GARDEN,
  ...ERRANDS,
  ...CLOTHING,
  ...HOME,
  ...LEISURE,
  ...TOPICS,
];
