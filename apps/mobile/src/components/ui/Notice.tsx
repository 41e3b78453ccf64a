import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space, useColors, type Tone } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  /** Without one, it shows a spinner. */
  icon?: IconName;
  action?: { label: string; onPress: () => void; disabled?: boolean };
}

export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactElement {
  const colors = useColors()[tone];
  return (
    <View role={tone === 'rose' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: colors.wash }]}>
      <Row style={styles.words}>
        {icon ? <Icon name={icon} size={18} ink={tone} /> : <ActivityIndicator color={colors.text} aria-hidden />}
        <Text variant="small" ink={tone} grow>
          {message}
        </Text>
      </Row>
      {action && <Button {...action} variant="plain" size="sm" tone={tone === 'neutral' ? 'green' : tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.card,
  },
  words: { flexGrow: 1, flexBasis: 180, padding: space.md },
});
