import type { SceneView } from '@growth-journal/endo';
import type { ReactElement } from 'react';
import { Badge, DemoBadge, Row } from '@/components/ui';

export function SceneBadges({ scene: { card, dimension } }: { scene: SceneView }): ReactElement {
  return (
    <Row wrap>
      {dimension && <Badge label={dimension.name} />}
      {card.status === 'trying' && <Badge label="Trying" tone="green" icon="footsteps-outline" />}
      {card.status === 'archived' && (
        <Badge label={card.notMeReason === null ? 'Archived' : 'Not me'} icon="archive-outline" />
      )}
      {card.demo && <DemoBadge />}
    </Row>
  );
}
