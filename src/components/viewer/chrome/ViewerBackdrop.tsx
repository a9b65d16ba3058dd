import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '@/components/common/Gradient';
import { useChromePadding } from '@/hooks/viewer/useChromePadding';
import type { ViewerHeaderProps } from '../types';
import { ViewerHeader } from './ViewerHeader';

/** The canvas gradient and the header, for the states in which there is no model to draw. */
export function ViewerBackdrop({ title, sourceFormat, onBack, children }: ViewerHeaderProps & { children: ReactNode }) {
  return (
    <View style={[StyleSheet.absoluteFill, useChromePadding()]}>
      <Gradient />
      <ViewerHeader title={title} sourceFormat={sourceFormat} onBack={onBack} />
      {children}
    </View>
  );
}
