import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CardSegment, getSegmentPosition } from './CardSegment';

interface CardProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  children: ReactNode;
}

/** A rounded card with a divider between its children. */
export const Card = ({ children, ...viewProps }: CardProps): ReactElement => (
  <View {...viewProps}>
    {Children.toArray(children).map((row, index, rows) => (
      <CardSegment key={index} {...getSegmentPosition(index, rows.length)}>
        {row}
      </CardSegment>
    ))}
  </View>
);
