import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, tone = 'green', size = 32, round }: IconTileProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: round ? radius.round : radius.input };
  return (
    <View style={[styles.tile, shape, { backgroundColor: useColors()[tone].tint }]}>
      <Icon name={name} size={Math.round(size * 0.52)} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
