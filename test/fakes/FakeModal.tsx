import {
  createElement,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
} from 'react';
import type { ModalProps } from 'react-native';

/** Like the preset's mock, but it calls `onDismiss` after closing, as iOS does. */
export default function FakeModal(props: ModalProps): ReactElement | null {
  const isVisible = props.visible ?? true;
  const wasVisibleRef = useRef(isVisible);
  const notifyDismissed = useEffectEvent(() => props.onDismiss?.());
  useEffect(() => {
    if (wasVisibleRef.current && !isVisible) {
      notifyDismissed();
    }
    wasVisibleRef.current = isVisible;
  }, [isVisible]);
  return isVisible ? createElement('Modal', props) : null;
}
