import { useIsFocused } from '@react-navigation/native';
import { Modal, type ModalProps } from 'react-native';

/** A transparent modal that extends under the system bars. */
export function FullScreenModal(props: ModalProps) {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}

/** Shows only while its screen is on top. It would otherwise cover a screen that a notification opens. */
export function ScreenModal(props: ModalProps) {
  return useIsFocused() ? <FullScreenModal {...props} /> : null;
}
