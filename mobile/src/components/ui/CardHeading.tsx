import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column, Row } from './layout';
import type { ListRowProps } from './ListRow';

/** The top of a card: a title with its detail line, and a pill or an amount on the right. */
export function CardHeading({
  title,
  detail,
  leading,
  children,
}: Pick<ListRowProps, 'title' | 'detail' | 'leading' | 'children'>): ReactElement {
  return (
    <Row gap={12} align={detail ? 'flex-start' : 'center'}>
      {leading}
      <Column fill gap={2}>
        <Row wrap gap={4} justify="space-between">
          <AppText variant="cardTitle">{title}</AppText>
          {children}
        </Row>
        {detail ? <AppText color="secondary">{detail}</AppText> : null}
      </Column>
    </Row>
  );
}
