import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm, type ConfirmOptions } from '../useConfirm';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Leaves the screen without the question: by `navigate`, or else back. */
export type LeaveScreen = (navigate?: () => void) => void;

/** While `hasEdits`, asks before the screen closes by its back button, a swipe or Android's back. */
export function useDiscardGuard(hasEdits: boolean): LeaveScreen {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm(DISCARD_CONFIRMATION).then(shouldDiscard => {
      if (shouldDiscard) {
        navigation.dispatch(data.action);
      }
    });
  });

  return navigate => {
    if (isLeavingRef.current) {
      return;
    }
    isLeavingRef.current = true;
    if (navigate) {
      navigate();
    } else {
      navigation.goBack();
    }
  };
}
