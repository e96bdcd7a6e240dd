import type { Department } from '../../domain/department';
import { BABY_AND_PET } from './babyAndPet';
import { BAKERY } from './bakery';
import { CONDIMENTS } from './condiments';
import { COSMETICS } from './cosmetics';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { ERRANDS } from './errands';
import { EVERYDAY } from './everyday';
import { GENERAL_TERMS } from './generalTerms';
import { HOUSEHOLD } from './household';
import { MEALS } from './meals';
import { MEAT } from './meat';
import { MEDICAL_SUPPLIES } from './medicalSupplies';
import { MEDICINES } from './medicines';
import { PANTRY } from './pantry';
import { PRESCRIPTIONS } from './prescriptions';
import { PRODUCE } from './produce';
import { SNACKS } from './snacks';
import { SUPPLEMENTS } from './supplements';
import { TOILETRIES } from './toiletries';

/** English departments. Suggestions rank by this order, so `EVERYDAY` is first. */
export const DEPARTMENTS: Department[] = [
  ...EVERYDAY,
  ...PRODUCE,
  ...DAIRY,
  ...MEAT,
  ...BAKERY,
  ...PANTRY,
  ...CONDIMENTS,
  ...MEALS,
  ...SNACKS,
  ...DRINKS,
  ...HOUSEHOLD,
  ...BABY_AND_PET,
  ...MEDICINES,
  ...PRESCRIPTIONS,
  ...SUPPLEMENTS,
  ...MEDICAL_SUPPLIES,
  ...TOILETRIES,
  ...COSMETICS,
  ...ERRANDS,
  ...GENERAL_TERMS,
];
