import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Badge } from '../common/Badge';
import type { RunTag } from './runText';

interface RunTagBadgeProps {
  tag: RunTag;
}

const TONES_BY_TAG: Partial<Record<RunTag, Tone | 'emphatic'>> = {
  best: 'emphatic',
  counted: 'success',
  flagged: 'warning',
};

export function RunTagBadge({ tag }: RunTagBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`runs.tags.${tag}`)} tone={TONES_BY_TAG[tag] ?? 'neutral'} />;
}
