import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MathUtils } from 'three';
import { Button } from '@/components/common/Button';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';
import { getCenter, type Rectangle, type Size } from '@/domain/viewer/camera';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useBackButton } from '@/hooks/viewer/useBackButton';
import { useChromePadding } from '@/hooks/viewer/useChromePadding';
import { createThemedStyles, spacing } from '@/theme';
import type { PackageViewerProps } from '../types';

interface SnapshotPreviewProps extends Pick<PackageViewerProps, 'title' | 'onShareSnapshot'> {
  screen: Size;
  stage: Rectangle;
  onClose: () => void;
  /** The picture, at the size of screen. */
  children: ReactNode;
}

/** Shows the picture that will be shared: the viewer without its controls, centred on the stage, with a caption. */
export function SnapshotPreview({ title, screen, stage, onShareSnapshot, onClose, children }: SnapshotPreviewProps) {
  const styles = useStyles();
  const padding = useChromePadding();
  const pictureRef = useRef<View>(null);
  const [crop, setCrop] = useState(screen);
  const sharing = useMutation({ mutationFn: onShareSnapshot, onError: useErrorToast() });
  useBackButton(true, onClose);

  const center = getCenter(stage);
  const placement = {
    ...screen,
    left: MathUtils.clamp(crop.width / 2 - center.x, crop.width - screen.width, 0),
    top: MathUtils.clamp(crop.height / 2 - center.y, crop.height - screen.height, 0),
  };
  return (
    <View
      aria-modal
      role="dialog"
      aria-label="Snapshot"
      onAccessibilityEscape={onClose}
      style={[styles.preview, padding]}
    >
      <View ref={pictureRef} collapsable={false} style={styles.picture}>
        <View onLayout={event => setCrop(event.nativeEvent.layout)} style={styles.crop}>
          <View style={[styles.content, placement]}>{children}</View>
        </View>
        <View style={styles.caption}>
          <Logo size={20} />
          <Text font="semibold" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button label="Close" variant="secondary" onPress={onClose} style={styles.fill} />
        <Button
          label="Share"
          icon={Share}
          loading={sharing.isPending}
          onPress={() => pictureRef.current && sharing.mutate(pictureRef.current)}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: { position: 'absolute', inset: 0, gap: spacing.md, backgroundColor: colors.background },
  picture: {
    flex: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  crop: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  actions: { flexDirection: 'row', alignSelf: 'center', gap: spacing.sm, width: '100%', maxWidth: 440 },
  fill: { flex: 1 },
}));
