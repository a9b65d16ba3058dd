import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';

interface OverlayProps {
  visible: boolean;
  position: 'center' | 'bottom';
  /** Draws in the parent view instead of a native modal, of which iOS can present only one at a time. */
  inline?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The modal layer of sheets and dialogs. The backdrop, Android's back button and VoiceOver's escape close it. */
export function Overlay({ visible, position, inline, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const slides = position === 'bottom' && !isMotionReduced;
  return (
    <Modal
      isVisible={visible}
      coverScreen={!inline}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={220}
      animationOutTiming={180}
      backdropOpacity={0.6}
      backdropTransitionOutTiming={1}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, styles[position], { marginTop: insets.top + spacing.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', margin: spacing.lg },
  bottom: { justifyContent: 'flex-end' },
});
