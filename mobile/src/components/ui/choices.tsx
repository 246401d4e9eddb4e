import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII, type Tone, TOUCH_TARGET } from '../../theme/tokens';
import { useColors, useToneColors } from '../../theme/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Grid, Row } from './layout';
import { type PressHandler, Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** A count, shown on tiles. */
  figure?: string | number;
  tone?: Tone;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => unknown;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: PressHandler;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
}

function useSelectionStyle(isSelected: boolean): ViewStyle {
  const colors = useColors();
  const accent = useToneColors();
  return isSelected
    ? { backgroundColor: accent.tint, borderColor: accent.text }
    : { backgroundColor: colors.card, borderColor: colors.divider };
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
}: ChipProps): ReactElement {
  const color = isSelected ? 'accent' : 'secondary';
  const shownIcon = icon ?? (isSelected && 'checkmark');
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, useSelectionStyle(isSelected)]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

function ChoiceTile({
  choice,
  isSelected,
  onPress,
}: { choice: Choice<unknown> } & Pick<ChipProps, 'isSelected' | 'onPress'>): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, useSelectionStyle(isSelected)]}
    >
      <Row gap={4} style={styles.tileFigure}>
        {choice.icon && <Icon name={choice.icon} color={choice.tone ?? 'accent'} />}
        {choice.figure !== undefined && <AppText variant="section">{choice.figure}</AppText>}
      </Row>
      <AppText variant="captionStrong" color={isSelected ? 'accent' : 'secondary'} align="center">
        {choice.label}
      </AppText>
    </Touchable>
  );
}

export function ChoiceTiles<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Grid minWidth={88} gap={8}>
        {choices.map((choice) => (
          <ChoiceTile
            key={choice.label}
            choice={choice}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderRadius: RADII.card,
  },
  tileFigure: { minHeight: 24 },
});
