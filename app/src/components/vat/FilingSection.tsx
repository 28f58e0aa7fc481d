import { isPeriodOpen } from '@treuva/domain/books/journal';
import type { Company } from '@treuva/domain/contract/company';
import type { VatReturn } from '@treuva/domain/contract/vat';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useShareDownload } from '../../hooks/useShareDownload';
import { useLanguage } from '../../i18n/i18n';
import { useExportVatReturnMutation } from '../../services/vat';
import { UnbookedWorkNotice } from '../books/UnbookedWorkNotice';
import { IconTile, ListRow, RowGroup, Section, Text } from '../common';
import { CorrectionRow } from './CorrectionRow';
import { MarkFiledButton } from './MarkFiledButton';
import { ReopenedNotice } from './ReopenedNotice';

export function FilingSection({ vatReturn, company }: { vatReturn: VatReturn; company: Company }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const canFile = usePermission('periods.lock');
  const canReopen = usePermission('periods.reopen');
  const [exportVatReturn] = useExportVatReturnMutation();
  const shareVatReturn = useShareDownload(exportVatReturn);
  const { from, to, status } = vatReturn;
  const isLocked = !isPeriodOpen(company.lockDate, to);
  const isAssigned = vatReturn.unassignedCount === 0;
  return (
    <Section title={t('vat.filing.title')}>
      <RowGroup>
        <ListRow
          title={t('vat.filing.xml')}
          subtitle={isAssigned ? t('vat.filing.xmlHint') : t('errors.vat_reason_missing')}
          leading={<IconTile icon={FileCode} />}
          disabled={!isAssigned}
          requiresServer
          onPress={() => shareVatReturn({ from, to, format: 'xml' })}
        />
        <ListRow
          title={t('reports.formats.pdf')}
          subtitle={t('vat.filing.pdfHint')}
          leading={<IconTile icon={FileText} />}
          requiresServer
          onPress={() => shareVatReturn({ from, to, format: 'pdf', language })}
        />
        {canReopen && status === 'filed' && isLocked && <CorrectionRow period={vatReturn} />}
      </RowGroup>
      {canFile && (status === 'due' || status === 'changed') && (
        <>
          <UnbookedWorkNotice />
          <MarkFiledButton
            vatReturn={vatReturn}
            fiscalYearStart={company.fiscalYearStart}
            disabled={!isAssigned}
          />
        </>
      )}
      {canFile && status === 'running' && (
        <Text variant="caption" color="secondary">
          {t('vat.filing.runningHint', { to })}
        </Text>
      )}
      {canFile && status === 'filed' && !isLocked && <ReopenedNotice period={vatReturn} />}
    </Section>
  );
}
