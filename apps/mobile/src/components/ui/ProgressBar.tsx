import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${Math.min(100, (100 * done) / total)}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { alignSelf: 'stretch', height: 8, borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radius.round, backgroundColor: colors.green.shape },
}));
