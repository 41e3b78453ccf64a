import type { DimensionStanding } from '@growth-journal/journal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text, Touchable } from '@/components/ui';
import { useCardWidth } from '@/hooks';
import { openDimension } from '@/lib/navigation';
import { radius, useColors } from '@/theme';
import { packBubbles } from './packBubbles';
import { describeStanding, strengthColor } from './standing';

const ROOMY_RADIUS = 48;

export function Bubbles({ standings }: { standings: DimensionStanding[] }): ReactElement {
  const colors = useColors();
  const width = useCardWidth();
  const { bubbles, height } = packBubbles(
    standings.map(({ momentCount }) => momentCount),
    width,
  );
  return (
    <View style={{ width, height }}>
      {standings.map((standing, index) => {
        const { dimension, strength, attention } = standing;
        const { x, y, r } = bubbles[index]!;
        return (
          <Touchable
            key={dimension.id}
            aria-label={`${dimension.name}. ${describeStanding(standing)}`}
            onPress={() => openDimension(dimension.id)}
            style={[styles.bubble, { left: x - r, top: y - r, width: 2 * r, height: 2 * r }]}
          >
            <Svg width={2 * r} height={2 * r} style={StyleSheet.absoluteFill} aria-hidden>
              {attention && (
                <Circle
                  cx={r}
                  cy={r}
                  r={r - 1.5}
                  fill="none"
                  stroke={colors.amber.shape}
                  strokeWidth={3}
                  strokeDasharray="7 4"
                />
              )}
              <Circle cx={r} cy={r} r={attention ? r - 5 : r} fill={strengthColor(colors, strength)} />
            </Svg>
            {/* A bubble cannot grow with the text; the list below repeats it at any size. */}
            <Text
              allowFontScaling={false}
              numberOfLines={2}
              centred
              style={[r < ROOMY_RADIUS ? styles.smallName : styles.name, { maxWidth: 1.75 * r }]}
            >
              {dimension.name}
            </Text>
            <Text allowFontScaling={false} style={r < ROOMY_RADIUS ? styles.smallFigure : styles.figure}>
              {strength ?? '–'}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  figure: { fontSize: 28, lineHeight: 32, fontWeight: '700' },
  smallFigure: { fontSize: 18, lineHeight: 22, fontWeight: '700' },
  smallName: { fontSize: 11, lineHeight: 12, fontWeight: '600' },
  name: { fontSize: 12, lineHeight: 15, fontWeight: '600' },
});
