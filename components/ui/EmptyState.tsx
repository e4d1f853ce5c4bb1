import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme/layout';

import { Card } from './Card';
import { IconSquare, type TintedIcon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: TintedIcon;
  title: string;
  /** What it means, or what to do next. */
  body: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  const { muted } = usePalette();
  return (
    <Card style={styles.card}>
      <IconSquare {...icon} size={56} />
      <Text variant="heading" role="heading" align="center" style={styles.words}>
        {title}
      </Text>
      <Text color={muted} align="center" style={styles.words}>
        {body}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.section + space.small, gap: space.medium },
  words: { alignSelf: 'stretch' },
});
