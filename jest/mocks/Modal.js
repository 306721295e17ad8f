import PresetModal from '@react-native/jest-preset/jest/mocks/Modal';

/** The preset's mock, plus the onDismiss event that iOS sends once the modal has closed. */
export default class Modal extends PresetModal {
  componentDidUpdate(previousProps) {
    if (previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }
}
