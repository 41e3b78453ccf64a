import type { ThreadEntry } from '@growth-journal/endo';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Button, Column, DemoBadge, IconButton, Row, Text } from '@/components/ui';
import { useOnline } from '@/hooks';
import { radius, space, themedStyles } from '@/theme';
import { CitationChip } from './CitationChip';

interface MessageBubbleProps {
  entry: ThreadEntry;
  inFlight: boolean;
  onRetry: (() => void) | undefined;
  onSelect: () => void;
}

export function MessageBubble({
  entry: { message, parts },
  inFlight,
  onRetry,
  onSelect,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const online = useOnline();
  const mine = message.role === 'user';
  // Pending with nothing under way means that the app was closed before the reply came.
  const failed = message.status !== 'sent' && !inFlight;
  return (
    <Column gap="xs" role="article" aria-label={mine ? 'You' : 'Endo'}>
      <Row style={[styles.line, mine && styles.myLine]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={onSelect}
          style={[styles.bubble, mine ? styles.mine : styles.endos]}
        >
          <Text ink={mine ? 'onFill' : 'main'}>
            {parts.map((part, index) => (typeof part === 'string' ? part : <CitationChip key={index} {...part} />))}
          </Text>
          {message.demo && <DemoBadge />}
        </Pressable>
        <IconButton icon="ellipsis-horizontal" size={16} ink="secondary" label="Message actions" onPress={onSelect} />
      </Row>
      {failed && (
        <Row style={styles.failure}>
          <Text variant="small" ink="rose">
            Failed to send
          </Text>
          <Button
            label="Retry"
            icon="refresh"
            variant="tinted"
            tone="rose"
            size="sm"
            disabled={!onRetry || !online}
            onPress={() => onRetry?.()}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { alignItems: 'flex-end', gap: 0 },
  myLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.large,
  },
  mine: { backgroundColor: colors.green.text, borderBottomRightRadius: space.xs },
  endos: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border, borderBottomLeftRadius: space.xs },
  failure: { justifyContent: 'flex-end' },
}));
