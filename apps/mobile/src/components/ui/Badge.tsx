import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[tone].tint }]}>
      {icon && <Icon name={icon} size={12} ink={tone} />}
      <Text variant="caption" ink={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** Marks what the AI stand-in produced. */
export function DemoBadge(): ReactElement {
  return <Badge label="Demo output" tone="amber" icon="flask-outline" />;
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.tag, paddingHorizontal: space.sm, paddingVertical: 3, maxWidth: '100%', flexShrink: 1 },
});
