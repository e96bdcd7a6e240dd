import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

export const getButton = (name: string | RegExp) =>
  screen.getByRole('button', { name });

export const queryButton = (name: string | RegExp) =>
  screen.queryByRole('button', { name });

export const getHeading = (name: string) =>
  screen.getByRole('heading', { name });

export const queryHeading = (name: string) =>
  screen.queryByRole('heading', { name });

export const getCheckbox = (name: string) =>
  screen.getByRole('checkbox', { name });

export const getQuickAddField = () => screen.getByLabelText('Add items');

/** Returns the List row of an item that is in one group. */
export const getRow = (name: string) => getButton(new RegExp(`^${name}(,|$)`));

export const getLabel = ({ props }: TestInstance): string =>
  props['aria-label'] ?? props.accessibilityLabel;

export const getCheckboxLabels = (state?: { checked: boolean }) =>
  screen.queryAllByRole('checkbox', state).map(getLabel);

export const getAnnouncements = () =>
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);

export const findAncestor = (
  { parent }: TestInstance,
  predicate: (ancestor: TestInstance) => boolean,
): TestInstance | null =>
  !parent || predicate(parent) ? parent : findAncestor(parent, predicate);

/** Returns the vertical offset of the list cell around `element`, if it is in one. */
const getCellOffset = (element: TestInstance): number | undefined => {
  const cell = findAncestor(element, ({ props }) => 'index' in props);
  return cell ? StyleSheet.flatten(cell.props.style).top : undefined;
};

/** Returns the item names under each heading of the List, in visual order. */
export const getListGroups = (): Record<string, string[]> => {
  // Cells are recycled, so their order in the tree is not their order on screen.
  const elements = screen
    .queryAllByRole(/^(heading|checkbox)$/)
    .filter(element => getCellOffset(element) !== undefined)
    .sort((a, b) => getCellOffset(a)! - getCellOffset(b)!);

  const groups: Record<string, string[]> = {};
  let currentGroup: string[] = [];
  for (const element of elements) {
    if (element.props.role === 'heading') {
      currentGroup = groups[element.props.children] = [];
    } else {
      currentGroup.push(getLabel(element));
    }
  }
  return groups;
};
