import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles((palette) => ({
  separator: { height: 1, backgroundColor: palette.separator },
}));
