import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { ScreenContext } from '../../navigation/screen-context';
import { Button, type ButtonProps } from './Button';

export interface DialogControls {
  onClose: () => void;
}

/** Returns a function that opens the dialog, and the element to render for it. */
export function useDialog(
  renderDialog: (controls: DialogControls) => ReactNode,
): [openDialog: () => void, dialog: ReactNode] {
  const [isOpen, setIsOpen] = useState(false);
  const { isFocused } = useContext(ScreenContext);
  return [
    () => setIsOpen(true),
    isOpen && isFocused && renderDialog({ onClose: () => setIsOpen(false) }),
  ];
}

interface DialogButtonProps extends Omit<ButtonProps, 'onPress'> {
  children: (controls: DialogControls) => ReactNode;
}

/** A button that opens the dialog rendered by `children`. */
export function DialogButton({ children, ...buttonProps }: DialogButtonProps): ReactElement {
  const [openDialog, dialog] = useDialog(children);
  return (
    <>
      <Button variant="tinted" requiresConnection {...buttonProps} onPress={openDialog} />
      {dialog}
    </>
  );
}
