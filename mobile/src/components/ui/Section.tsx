import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, layoutStyles, Row } from './layout';

interface SectionProps {
  title: string;
  icon?: IconName;
  action?: Omit<ButtonProps, 'variant'>;
  children?: ReactNode;
}

export function Section({ title, icon, action, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <Row gap={10} style={action && styles.headingWithAction}>
        {icon && <IconTile icon={icon} size={32} />}
        <AppText role="heading" aria-level={2} variant="section" style={layoutStyles.fill}>
          {title}
        </AppText>
        {action && <Button {...action} variant="text" />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 8 },
  headingWithAction: { marginVertical: -8, marginRight: -12 },
});
