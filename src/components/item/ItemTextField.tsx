import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_TEXT_LENGTHS,
  type ItemEditError,
  type ItemText,
} from '../../domain/editItem';
import { TextField } from '../shared/TextField';

interface ItemTextFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'label'
> {
  control: Control<ItemText>;
  name: keyof ItemText;
}

export const ItemTextField = ({
  control,
  name,
  ...fieldProps
}: ItemTextFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message as ItemEditError | undefined;
  return (
    <TextField
      {...fieldProps}
      label={t(`item.${name}`)}
      value={field.value}
      onChangeText={field.onChange}
      error={
        error && t(`item.error.${error}`, { limit: MAX_TEXT_LENGTHS[name] })
      }
    />
  );
};
