import { planAddition } from '../../domain/addItems';
import type { Item } from '../../domain/records';
import type { CommandLog, LoggedCommand } from './commandLog.service';
import type { WatchDependencies } from './watch.types';
import {
  LIVE_MESSAGE_TIMEOUT_MS,
  type AddCommand,
  type AdditionSummary,
  type CheckCommand,
  type WatchCommand,
} from './watchProtocol';

const getUpdateTime = (item: Item): number => Date.parse(item.updatedAt);

/** Returns true if `item` has a change, or a command from the watch, that is newer than `command`. */
const isCheckSuperseded = (
  command: CheckCommand,
  item: Item,
  log: CommandLog,
): boolean => {
  const checks = log.getEntries().filter(entry => entry.itemId === item.id);
  // An updatedAt can lie ahead of the tap without being newer: the watch may
  // have shown that version, or produced it with an earlier command.
  const latestKnownTime = Math.max(
    command.issuedAt,
    command.itemUpdatedAt,
    ...checks.map(check => check.resultUpdatedAt ?? 0),
  );
  return (
    getUpdateTime(item) > latestKnownTime ||
    checks.some(check => check.issuedAt > command.issuedAt)
  );
};

/** Returns the item's new update time, or undefined if the item did not change. */
const applyCheck = (
  command: CheckCommand,
  { services, records, list }: WatchDependencies,
  log: CommandLog,
): number | undefined => {
  const item = records.getState().items.get(command.itemId);
  if (!item || isCheckSuperseded(command, item, log)) {
    return undefined;
  }
  const time = Math.min(command.issuedAt, services.clock.getTime());
  if (command.isChecked) {
    list.checkItem(item.id, time);
  } else {
    list.reopenItem(item.id, time);
  }
  const result = records.getState().items.get(item.id) ?? item;
  return result === item ? undefined : getUpdateTime(result);
};

const findNamesChangedAfter = (
  items: Iterable<Item>,
  time: number,
): Set<string> =>
  new Set(
    [...items]
      .filter(item => getUpdateTime(item) > time)
      .map(item => item.normName),
  );

const applyAddition = (
  { text, issuedAt }: AddCommand,
  { services, records, deviceId, getActiveDictionary }: WatchDependencies,
): AdditionSummary => {
  const { items, overrides, saveRecords } = records.getState();
  const now = services.clock.getTime();
  const result = planAddition(text, {
    items,
    overrides,
    dictionary: getActiveDictionary(),
    origin: { time: Math.min(issuedAt, now), deviceId },
  });

  // Live dictation always applies, even if another device's clock runs ahead.
  const isLate = now - issuedAt > LIVE_MESSAGE_TIMEOUT_MS;
  const supersededNames = isLate
    ? findNamesChangedAfter(items.values(), issuedAt)
    : new Set<string>();
  const plannedItems = [...result.addedItems, ...result.updatedItems];
  const changedItems = plannedItems.filter(
    item => !supersededNames.has(item.normName),
  );
  saveRecords(changedItems, { isPending: true });

  return {
    addedCount: changedItems.length,
    duplicateCount:
      result.duplicateCount + plannedItems.length - changedItems.length,
    rejectedCount: result.tooLongParts.length + result.overflowParts.length,
  };
};

/** Applies `command` unless `log` already has it, and returns its log entry. */
export const applyCommand = (
  command: WatchCommand,
  dependencies: WatchDependencies,
  log: CommandLog,
): LoggedCommand => {
  const { id, issuedAt } = command;
  const loggedEntry = log.getEntries().find(entry => entry.id === id);
  if (loggedEntry) {
    return loggedEntry;
  }
  const entry: LoggedCommand =
    command.kind === 'add'
      ? { id, issuedAt, summary: applyAddition(command, dependencies) }
      : {
          id,
          issuedAt,
          itemId: command.itemId,
          resultUpdatedAt: applyCheck(command, dependencies, log),
        };
  log.appendEntry(entry);
  return entry;
};
