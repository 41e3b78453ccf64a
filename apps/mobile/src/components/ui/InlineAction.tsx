import type { ComponentProps, KeyboardEvent, ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text } from './Text';

interface InlineActionProps extends Omit<ComponentProps<typeof Text>, 'onPress'> {
  onPress: () => void;
}

/** Words that can be tapped in the middle of running text. */
export function InlineAction({ onPress, ...rest }: InlineActionProps): ReactElement {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Text
      role="link"
      onPress={onPress}
      {...(Platform.OS === 'web' && ({ tabIndex: 0, onKeyDown } as object))}
      {...rest}
    />
  );
}
