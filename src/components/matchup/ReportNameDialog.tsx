import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportNameMutation } from '../../hooks/leagueHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { NameReport } from '../../types/api';
import { ConfirmDialog } from '../common/ConfirmDialog';

export interface ReportTarget {
  displayName: string;
  report: NameReport;
}

interface ReportNameDialogProps {
  weekId: string;
  target: ReportTarget;
  onClose: () => void;
}

export function ReportNameDialog({ weekId, target, onClose }: ReportNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const reportMutation = useReportNameMutation(weekId);
  return (
    <ConfirmDialog
      isVisible
      title={t('matchup.report.title', { name: target.displayName })}
      message={t('matchup.report.message')}
      confirmLabel={t('matchup.report.confirm')}
      isDestructive
      isBusy={reportMutation.isPending}
      errorMessage={reportMutation.error && getErrorMessage(reportMutation.error)}
      onConfirm={() => reportMutation.mutate(target.report, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
