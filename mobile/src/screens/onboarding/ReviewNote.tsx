import type { ReactElement } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';

export function ReviewNote({ note }: { note: string | null }): ReactElement | null {
  if (!note) return null;
  return (
    <Card isHighlighted style={{ gap: 4 }}>
      <AppText variant="captionStrong" color="waiting">
        Note from Wirehand
      </AppText>
      <AppText selectable>{note}</AppText>
    </Card>
  );
}
