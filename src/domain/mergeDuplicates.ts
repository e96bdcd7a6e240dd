import { countCodePoints } from './parsing/limits';
import { MAX_NOTE_LENGTH, type Item } from './records';
import { stampAutomaticChange } from './timestamps';

const mergeNotes = (note?: string, otherNote?: string): string | undefined => {
  if (!note || !otherNote || note.includes(otherNote)) {
    return note || otherNote;
  }
  const joinedNote = `${note}\n${otherNote}`;
  return countCodePoints(joinedNote) <= MAX_NOTE_LENGTH ? joinedNote : note;
};

/**
 * Returns `target` with the note and quantity of `duplicate` added.
 * Returns the same object if `duplicate` adds nothing.
 */
export const mergeItemDetails = (target: Item, duplicate: Item): Item => {
  const note = mergeNotes(target.note, duplicate.note);
  const quantity = target.quantity ?? duplicate.quantity;
  return note === target.note && quantity === target.quantity
    ? target
    : { ...target, note, quantity };
};

/**
 * Returns the changes that merge open items of one `normName` into the one with
 * the smallest id. Every device therefore keeps the same item.
 */
export const mergeDuplicateItems = (
  items: Iterable<Item>,
  deviceId: string,
): Item[] => {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    if (item.status === 'open') {
      groups.set(item.normName, [...(groups.get(item.normName) ?? []), item]);
    }
  }

  const changedItems: Item[] = [];
  for (const group of groups.values()) {
    const [target, ...duplicates] = group.sort((a, b) =>
      a.id < b.id ? -1 : 1,
    );
    const mergedItem = duplicates.reduce(mergeItemDetails, target);
    if (mergedItem !== target) {
      changedItems.push(mergedItem);
    }
    for (const duplicate of duplicates) {
      changedItems.push({ ...duplicate, status: 'deleted' });
    }
  }
  return changedItems.map(item => stampAutomaticChange(item, deviceId));
};
