import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The one thing to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column style={styles.state}>
      <IconTile name={icon} tone={tone} size={64} round />
      <Text variant="card" centred>
        {title}
      </Text>
      {message && (
        <Text variant="small" ink="secondary" centred>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xl },
});
