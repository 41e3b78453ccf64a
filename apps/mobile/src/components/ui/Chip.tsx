import type { ReactElement } from 'react';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, selected, icon, trailingIcon, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onFill' : 'neutral';
  return (
    <Touchable style={styles.target} {...rest}>
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <Text variant="label" ink={ink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} ink={ink} />}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.green.text, borderColor: colors.green.text },
}));
