import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import type { IconName } from '../common/Icon';

interface RuleCardProps {
  icon: IconName;
  title: string;
  message: string;
  example?: string;
}

export function RuleCard({ icon, title, message, example }: RuleCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <CardHeader icon={icon} title={title} />
      <AppText color="textSecondary">{message}</AppText>
      {example !== undefined && (
        <View style={styles.example}>
          <AppText variant="label">{example}</AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  example: {
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: palette.surfaceVariant,
  },
}));
