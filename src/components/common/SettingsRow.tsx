import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { spacing, usePalette } from '../../theme';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: IconName;
  label: string;
  caption?: string;
  isDestructive?: boolean;
}

interface SettingsRowProps extends RowContentProps {
  trailingIcon?: IconName | null;
  onPress: () => void;
}

interface SettingsSwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

function RowContent({
  icon,
  label,
  caption,
  isDestructive = false,
  children,
}: RowContentProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <IconDisc icon={icon} tone={isDestructive ? 'error' : 'primary'} />
      <View style={styles.text}>
        <AppText variant="rowTitle" color={isDestructive ? 'errorText' : 'textPrimary'}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="footnote" color="textCaption">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function SettingsRow({
  trailingIcon = 'chevron-forward',
  onPress,
  ...content
}: SettingsRowProps): ReactElement {
  return (
    <Touchable label={joinLabelParts([content.label, content.caption ?? null])} onPress={onPress}>
      <RowContent {...content}>
        {trailingIcon && <Icon name={trailingIcon} size={18} color="textCaption" />}
      </RowContent>
    </Touchable>
  );
}

export function SettingsSwitchRow({
  value,
  onChange,
  ...content
}: SettingsSwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      label={content.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        {/* The whole row is the control, because the switch alone is under 44 points high. */}
        <View aria-hidden style={styles.switch}>
          <Switch
            value={value}
            thumbColor={palette.switchThumb}
            trackColor={{ false: palette.inputBoundary, true: palette.primary }}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
  switch: { pointerEvents: 'none' },
});
