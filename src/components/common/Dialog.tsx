import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { ErrorText } from './ErrorText';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  error?: string | null;
  /** Buttons above the one that closes the dialog. */
  actions?: ButtonProps[];
  closeLabel?: string;
  onClose: () => void;
  /** False keeps the dialog open on a backdrop or back button press, which protects unsaved input. */
  dismissible?: boolean;
  /** See `Overlay`. */
  inline?: boolean;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  error,
  actions = [],
  closeLabel = 'Cancel',
  onClose,
  dismissible = true,
  inline,
  children,
}: DialogProps) {
  const styles = useStyles();
  const isBusy = actions.some(action => action.loading);

  function handleDismiss(): void {
    if (dismissible && !isBusy) {
      onClose();
    }
  }

  return (
    <Overlay visible={visible} position="center" inline={inline} onClose={handleDismiss}>
      <View style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="headline" font="semibold">
            {title}
          </Text>
          {message !== undefined && <Text color="textMuted">{message}</Text>}
          {children}
          <ErrorText message={error} />
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
            <Button label={closeLabel} variant="secondary" disabled={isBusy} onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
