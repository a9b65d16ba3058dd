import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Format } from '@/api/types';
import { Card, Divider } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme';

export function FormatCategory({ title, formats }: { title: string; formats: Format[] }) {
  return (
    <Section title={title}>
      <Card>
        {formats.map((format, index) => (
          <Fragment key={format.name}>
            {index > 0 && <Divider />}
            <View accessible style={styles.row}>
              <Text font="medium">{format.name}</Text>
              <Text variant="footnote" font="mono" color="textMuted">
                {format.extensions.map(extension => `.${extension}`).join(' ')}
              </Text>
            </View>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
