import type { Department } from '../../domain/department';
import { APPLIANCES } from './appliances';
import { BABY_AND_PET } from './babyAndPet';
import { BAKERY } from './bakery';
import { BUILDING_MATERIALS } from './buildingMaterials';
import { CLOTHING } from './clothing';
import { CONDIMENTS } from './condiments';
import { COSMETICS } from './cosmetics';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { ELECTRICAL } from './electrical';
import { ELECTRONICS } from './electronics';
import { ERRANDS } from './errands';
import { EVERYDAY } from './everyday';
import { FASTENERS } from './fasteners';
import { FURNITURE } from './furniture';
import { GARDEN } from './garden';
import { GENERAL_TERMS } from './generalTerms';
import { HAND_TOOLS } from './handTools';
import { HOUSEHOLD } from './household';
import { LEISURE } from './leisure';
import { MEALS } from './meals';
import { MEAT } from './meat';
import { MEDICAL_SUPPLIES } from './medicalSupplies';
import { MEDICINES } from './medicines';
import { PAINT } from './paint';
import { PANTRY } from './pantry';
import { PLUMBING } from './plumbing';
import { POWER_TOOLS } from './powerTools';
import { PRESCRIPTION_BRANDS } from './prescriptionBrands';
import { PRESCRIPTIONS } from './prescriptions';
import { PRODUCE } from './produce';
import { SNACKS } from './snacks';
import { SUPPLEMENTS } from './supplements';
import { TOILETRIES } from './toiletries';
import { TOPICS } from './topics';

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
  ...PRESCRIPTION_BRANDS,
  ...SUPPLEMENTS,
  ...MEDICAL_SUPPLIES,
  ...TOILETRIES,
  ...COSMETICS,
  ...ERRANDS,
  ...GENERAL_TERMS,
  ...HAND_TOOLS,
  ...POWER_TOOLS,
  ...FASTENERS,
  ...PLUMBING,
  ...ELECTRICAL,
  ...PAINT,
  ...BUILDING_MATERIALS,
  ...APPLIANCES,
  ...GARDEN,
  ...CLOTHING,
  ...FURNITURE,
  ...ELECTRONICS,
  ...LEISURE,
  ...TOPICS,
];
