import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { useModalRegistration } from '../../context/ModalCountContext';
import { useTheme } from '../../theme';
import { Stack } from '../atoms/Stack';
import { usePressGuard } from '../atoms/usePressGuard';

interface ModalBackdropProps {
  /** The accessibility label of the modal. */
  label: string;
  justify: 'center' | 'flex-end';
  /** Called for a backdrop tap, Android back and the VoiceOver escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/**
 * A native modal that is open while mounted. iOS cannot present one modal while another is visible
 * or dismissing, so a sheet must not open a dialog or another sheet.
 */
export function ModalBackdrop({ label, justify, onClose, children }: ModalBackdropProps) {
  const { colors } = useTheme();

  const handleBackdropPress = usePressGuard(onClose);
  useModalRegistration();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Stack fill align="center" justify={justify} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        {children}
      </Stack>
    </Modal>
  );
}
