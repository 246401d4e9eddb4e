import { Children, type ReactElement, type ReactNode } from 'react';
import type { Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './layout';
import { type PressHandler, Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  detail?: string | null;
  /** Shows all of `detail` instead of its first three lines. */
  isDetailUnlimited?: boolean;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** Pills, shown under the text. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  isDetailUnlimited,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap={12}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fill gap={3}>
        <AppText variant="label">{title}</AppText>
        {detail ? (
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={isDetailUnlimited ? undefined : 3}
          >
            {detail}
          </AppText>
        ) : null}
        {Children.toArray(children).length > 0 && (
          <Row wrap gap={4}>
            {children}
          </Row>
        )}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color="hint" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
