import type { Category } from './category';
import type { Item, UserOverride } from './records';
import {
  formatTimestamp,
  stampUserChange,
  type ChangeOrigin,
} from './timestamps';

/** Overrides by `normName`, tombstones included. */
export type OverrideIndex = ReadonlyMap<string, UserOverride>;

export const findOverrideCategories = (
  overrides: OverrideIndex,
  normName: string,
): Category[] | undefined => {
  const override = overrides.get(normName);
  return override && !override.isDeleted ? override.categories : undefined;
};

export const getActiveOverrides = (overrides: OverrideIndex): UserOverride[] =>
  [...overrides.values()].filter(override => !override.isDeleted);

/** Returns the override that gives future items of this name the same categories. */
export const buildOverride = (
  { name, normName, categories }: Item,
  overrides: OverrideIndex,
  origin: ChangeOrigin,
): UserOverride => {
  const fields = { name, normName, categories, isDeleted: false };
  const previousOverride = overrides.get(normName);
  return previousOverride
    ? stampUserChange({ ...previousOverride, ...fields }, origin)
    : {
        kind: 'override',
        ...fields,
        updatedAt: formatTimestamp(origin.time),
        deviceId: origin.deviceId,
      };
};
