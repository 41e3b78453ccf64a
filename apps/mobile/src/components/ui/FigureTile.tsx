import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, textSize } from '@/theme';
import { Card } from './Card';
import { Text, type Ink } from './Text';

interface FigureTileProps {
  label: string;
  figure: number | string | null | undefined;
  ink?: Ink;
}

/** Goes in a wrapping row with its like. */
export function FigureTile({ label, figure, ink }: FigureTileProps): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${label}: ${figure ?? 'none'}`} style={styles.tile}>
      <Text variant="figure" ink={ink}>
        {figure?.toLocaleString('en') ?? '–'}
      </Text>
      <Text variant="caption" ink="secondary" centred>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: textSize(72),
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 0,
    padding: space.sm,
    paddingBottom: space.md,
  },
});
