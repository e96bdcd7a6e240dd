import type { ReactElement, ReactNode } from 'react';
import { ScreenLayout } from './ScreenLayout';
import { ScrollContent } from './ScrollContent';
import { TopBar } from './TopBar';

interface ScrollScreenProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The common kind of screen: a back button, a title and a scrolling body. */
export const ScrollScreen = ({
  title,
  footer,
  children,
}: ScrollScreenProps): ReactElement => (
  <ScreenLayout header={<TopBar title={title} />} footer={footer}>
    <ScrollContent>{children}</ScrollContent>
  </ScreenLayout>
);
