import { TABLE_FORMATS, type ReportType } from '@treuva/domain/contract/reports';
import type { DateRange } from '@treuva/domain/dates';
import type { ReactNode } from 'react';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useExportReportMutation } from '../../services/reports';
import { FilterBar, Screen, type ScreenFrameProps } from '../common';
import { ExportMenu } from './ExportMenu';
import { useReportLabel } from './useReportLabel';

interface ReportScreenProps extends Pick<ScreenFrameProps, 'layout' | 'children'> {
  type: ReportType;
  /** What an export covers. */
  range: Partial<DateRange>;
  /** The chips that change `range`. */
  picker: ReactNode;
}

export function ReportScreen({ type, range, picker, ...frameProps }: ReportScreenProps) {
  const getLabel = useReportLabel();
  const [exportReport] = useExportReportMutation();
  const shareReport = useShareDownload(exportReport);
  return (
    <Screen
      title={getLabel(type)}
      actions={
        <ExportMenu
          formats={TABLE_FORMATS}
          onExport={options => shareReport({ ...options, ...range, type })}
        />
      }
      toolbar={<FilterBar>{picker}</FilterBar>}
      {...frameProps}
    />
  );
}
