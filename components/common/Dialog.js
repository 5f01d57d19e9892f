import { Modal } from 'react-native';
import { DialogPanel } from './DialogPanel';
import { ModalRoot } from './ModalRoot';

/**
 * A centred modal card, visible while mounted. To show one over a sheet, render
 * it inside that sheet: iOS cannot present two sibling modals.
 */
export const Dialog = ({ title, onClose, ...panelProps }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={title}
    onRequestClose={onClose}
  >
    <ModalRoot>
      <DialogPanel title={title} {...panelProps} />
    </ModalRoot>
  </Modal>
);
