import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme';

interface ReviewCardHeaderProps {
  title: string;
  onClose: () => void;
  /** Icon buttons beside the one that closes the card. */
  children?: ReactNode;
}

/** The review tools have no toolbar item, so their cards carry a title and close themselves. */
export function ReviewCardHeader({ title, onClose, children }: ReviewCardHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" font="semibold" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
      <IconButton icon={X} label="Close" variant="compact" color="textMuted" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
