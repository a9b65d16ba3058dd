import { Image, StyleSheet, View } from 'react-native';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme';
import artwork from '../../../assets/images/sign-in.png';

/** The artwork takes the height that the form leaves free, so it gives way to the keyboard. */
export function BrandHeader({ showsArtwork }: { showsArtwork: boolean }) {
  return (
    <>
      {showsArtwork && (
        <View style={styles.artworkFrame}>
          <Image aria-hidden source={artwork} resizeMode="contain" style={styles.artwork} />
        </View>
      )}
      <View style={[styles.brand, !showsArtwork && styles.standaloneBrand]}>
        <Logo size={48} />
        <Text role="heading" variant="display" font="bold" maxFontSizeMultiplier={1.4}>
          Cutaway
        </Text>
      </View>
      <Text color="textMuted" align="center" style={styles.tagline}>
        Open, explode and cut 2D and 3D CAD models, on site or offline.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  artworkFrame: { flexGrow: 5, maxHeight: 340, marginTop: spacing.lg },
  artwork: { position: 'absolute', width: '100%', height: '100%' },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  standaloneBrand: { marginTop: spacing.xxxl },
  tagline: { alignSelf: 'center', maxWidth: 260, marginBottom: spacing.md },
});
