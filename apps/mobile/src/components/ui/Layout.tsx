import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its parent has left. */
  grow?: boolean;
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  spread?: boolean;
  top?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: LayoutProps): ReactElement {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', wrap, spread, top, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
