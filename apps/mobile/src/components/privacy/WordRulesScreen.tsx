import { listWordRules, setWordRule } from '@growth-journal/journal';
import type { ReactElement } from 'react';
import { Badge, Card, EmptyState, IconButton, Loaded, Row, Screen, Text } from '@/components/ui';
import { useJournalQuery, useJournalWrite } from '@/hooks';

export function WordRulesScreen(): ReactElement {
  const write = useJournalWrite();
  return (
    <Screen title="Word rules">
      <Loaded query={useJournalQuery(['wordRules'], ['wordRule'], listWordRules)}>
        {(rules) =>
          rules.length === 0 ? (
            <EmptyState
              icon="eye-off-outline"
              title="No word rules yet"
              message="Names and contact details are hidden for you. To hide another word, open a moment, then What Endo sees, and tap it."
            />
          ) : (
            <Card>
              {rules.map(({ id, word, hide }) => (
                <Row key={id}>
                  <Text grow>{word}</Text>
                  <Badge label={hide ? 'Always hidden' : 'Never hidden'} tone={hide ? 'green' : 'amber'} />
                  <IconButton
                    icon="close"
                    label={`Remove the rule for ${word}`}
                    onPress={() => write((journal) => setWordRule(journal, word, null))}
                  />
                </Row>
              ))}
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}
