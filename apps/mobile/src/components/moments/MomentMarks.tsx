import type { Moment } from '@growth-journal/contract';
import { allTags, type Stored } from '@growth-journal/journal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Row, Text } from '@/components/ui';
import { space } from '@/theme';
import { SentimentDot } from './SentimentDot';

export function analysisLabel({ keptFromEndo, blocked, analysisState }: Moment): string {
  if (keptFromEndo) return 'Kept from Endo';
  if (blocked) return 'Gemini declined to read this';
  return { pending: 'Analysis pending', done: 'Analysed', failed: 'Analysis failed', skipped: 'Too short to analyse' }[
    analysisState
  ];
}

export function MomentMarks({ moment }: { moment: Stored<Moment> }): ReactElement {
  const { sentiment, resistance, analysisState, syncState } = moment;
  const notes = [resistance !== null && `Resistance ${resistance}`, ...allTags(moment).map((tag) => `#${tag}`)];
  return (
    <Row wrap style={styles.marks}>
      {sentiment && <SentimentDot sentiment={sentiment} />}
      {(!sentiment || moment.keptFromEndo) && (
        <Badge label={analysisLabel(moment)} tone={analysisState === 'failed' ? 'amber' : 'neutral'} />
      )}
      {syncState === 'local' && <Badge label="Local only" icon="phone-portrait-outline" />}
      {notes.filter(Boolean).map((note, index) => (
        <Text key={index} variant="caption" ink="secondary">
          {note}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ marks: { columnGap: space.md, rowGap: space.xs } });
