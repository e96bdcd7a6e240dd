import { getDictionary } from '../../src/dictionary';
import type { ListContext } from '../../src/domain/addItems';
import type { Item, UserOverride } from '../../src/domain/records';
import type { ChangeOrigin } from '../../src/domain/timestamps';
import { START_TIME } from './factories';

/** A change on another device, one minute after the factories' records were made. */
export const ORIGIN: ChangeOrigin = {
  time: START_TIME + 60_000,
  deviceId: 'device-b',
};

export const buildListContext = (
  items: Item[] = [],
  overrides: UserOverride[] = [],
): ListContext => ({
  items: new Map(items.map(item => [item.id, item])),
  overrides: new Map(overrides.map(override => [override.normName, override])),
  dictionary: getDictionary('en'),
  origin: ORIGIN,
});
