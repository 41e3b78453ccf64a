import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, detail, checked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={24} ink={checked ? 'green' : 'secondary'} />
      <Column grow style={styles.words}>
        <Text variant="label">{label}</Text>
        {detail && (
          <Text variant="caption" ink="secondary">
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  words: { gap: 0 },
});
