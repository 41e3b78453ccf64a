import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `rows` holds edge-to-edge list rows. */
  variant?: 'plain' | 'large' | 'rows';
  onPress?: () => void;
}

export function Card({ variant = 'plain', onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles[variant], style];
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1, boxShadow: colors.cardShadow },
  plain: { borderRadius: radius.card, padding: space.lg, gap: space.sm },
  large: { borderRadius: radius.large, padding: space.lg, gap: space.md },
  rows: { borderRadius: radius.card, paddingVertical: space.xs },
}));
