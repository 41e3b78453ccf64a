import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { showToast, useToast } from '@/stores';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

const SHOWN_MS = { brief: 2500, withMore: 7000 };
/** Clear of the tab bar, the floating button and a form's Save. */
const LIFT = 148;

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => showToast(null), toast.action || toast.isError ? SHOWN_MS.withMore : SHOWN_MS.brief);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    showToast(null);
    toast?.action?.onPress();
  };
  return (
    <View role="status" style={[styles.anchor, { bottom: bottom + LIFT }]}>
      {toast && (
        <Row style={styles.toast}>
          <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} ink="onFill" />
          <Text variant="small" ink="onFill" pinned style={styles.passive}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={act} style={styles.action}>
              <Text variant="label" ink="onFill" pinned style={styles.underlined}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: colors.floatShadow,
    pointerEvents: 'box-none',
  },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', paddingLeft: space.sm },
  passive: { pointerEvents: 'none' },
  underlined: { textDecorationLine: 'underline' },
}));
