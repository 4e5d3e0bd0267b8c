import Modal from 'react-native-modal';
import { classes, ThemeScope, useColours } from '@/theme';
import { useReducedMotion } from '@/theme/animations/reduced-motion';

const PLACES = {
  bottom: {
    style: { margin: 0, justifyContent: 'flex-end' },
    enter: 'slideInUp',
    leave: 'slideOutDown',
    panel: 'max-h-[90%] max-w-content rounded-t-[24px]',
  },
  centre: {
    style: { margin: 20 },
    enter: 'fadeIn',
    leave: 'fadeOut',
    panel: 'max-h-[90%] max-w-dialog rounded-hero',
  },
};

/** A panel over a dimmed screen, which a tap outside, Back or Escape closes. */
export function Overlay({ place, label, visible, onClose, onHidden, children }) {
  const { style, enter, leave, panel } = PLACES[place];
  const duration = useReducedMotion() ? 1 : 200;
  return (
    <Modal
      aria-label={label}
      isVisible={visible}
      style={style}
      animationIn={enter}
      animationOut={leave}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      backdropColor={useColours().scrim}
      backdropOpacity={1}
      avoidKeyboard
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
    >
      <ThemeScope className={classes('w-full self-center overflow-hidden bg-card', panel)}>
        {children}
      </ThemeScope>
    </Modal>
  );
}
