import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';
import { Column } from './Layout';

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label="Loading">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.block} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  block: { height: 80, borderRadius: radius.card, backgroundColor: colors.neutral.wash },
}));
