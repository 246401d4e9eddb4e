import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import type { FieldProps } from './FieldFrame';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function DiscardGuard<Values extends FieldValues>({
  control,
}: Pick<FieldProps<Values>, 'control'>): ReactElement | null {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <Dialog
      title="Discard your changes?"
      message="They haven't been saved."
      onClose={() => setBlockedAction(null)}
      primaryAction={
        <Button label="Discard" tone="bad" onPress={() => navigation.dispatch(blockedAction)} />
      }
    />
  );
}
