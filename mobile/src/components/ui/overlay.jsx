import { memo } from 'react';
import Modal from 'react-native-modal';
import { classes, ThemeScope, useColours } from '@/theme';
import { useReducedMotion } from '@/theme/animations/reduced-motion';
import { KeyboardAvoidingView } from './keyboard';

const PLACES = {
  bottom: {
    style: { margin: 0 },
    frame: { flex: 1, justifyContent: 'flex-end' },
    enter: 'slideInUp',
    leave: 'slideOutDown',
    panel: 'max-h-[90%] max-w-content rounded-t-[24px]',
  },
  centre: {
    style: { margin: 20 },
    frame: { flex: 1, justifyContent: 'center' },
    enter: 'fadeIn',
    leave: 'fadeOut',
    panel: 'max-h-[90%] max-w-dialog rounded-hero',
  },
};

/** Leaves as it was last seen, so that closing does not hold up what the panel has set off. */
const Panel = memo(
  function Panel({ place, children }) {
    const { frame, panel } = PLACES[place];
    // The modal's own avoidKeyboard does nothing on Android.
    return (
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={frame}>
        <ThemeScope className={classes('w-full self-center overflow-hidden bg-card', panel)}>
          {children}
        </ThemeScope>
      </KeyboardAvoidingView>
    );
  },
  (before, { visible }) => !visible,
);

/** A panel over a dimmed screen, which a tap outside, Back or Escape closes. */
export function Overlay({ place, label, visible, onClose, onHidden, children }) {
  const { style, enter, leave } = PLACES[place];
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
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
    >
      <Panel place={place} visible={visible}>
        {children}
      </Panel>
    </Modal>
  );
}
