import { createThemedStyles, radii, spacing, typography } from '../../theme';

export const useInputStyles = createThemedStyles((palette) => ({
  box: {
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.notice,
    borderColor: palette.inputBoundary,
    backgroundColor: palette.surface,
  },
  text: { fontSize: typography.heading.fontSize, fontWeight: '600', color: palette.textPrimary },
  invalid: { borderColor: palette.errorText },
}));
