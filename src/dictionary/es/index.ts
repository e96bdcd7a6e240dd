import type { Department } from '../../domain/department';
import { EVERYDAY } from './everyday';

/** Suggestions rank by entry order, so `EVERYDAY` comes first. */
export const DEPARTMENTS: Department[] = [...EVERYDAY];
