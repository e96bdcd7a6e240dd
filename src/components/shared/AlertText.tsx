import type { ComponentProps, ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

interface AlertTextProps extends Omit<
  ComponentProps<typeof AppText>,
  'children'
> {
  text: string;
}

/** Text that the screen reader speaks when it appears. `aria-live` would reach Android only. */
export const AlertText = ({
  text,
  ...textProps
}: AlertTextProps): ReactElement => {
  useAnnouncement(text);
  return (
    <AppText role="alert" {...textProps}>
      {text}
    </AppText>
  );
};
