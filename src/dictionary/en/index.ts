import type { Department } from '../../domain/department';
import { EVERYDAY } from './everyday';

/** English departments. Suggestions rank by this order, so `EVERYDAY` is first. */
export const DEPARTMENTS: Department[] = [...EVERYDAY];
