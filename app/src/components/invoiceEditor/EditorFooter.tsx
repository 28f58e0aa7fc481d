import type { InvoiceTotals } from '@treuva/domain/invoices/totals';
import { formatAmount } from '@treuva/domain/money';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { Amount, Button, Column, Fill, OfflineHint, Row, Text } from '../common';
import type { EditorActions } from './useEditorActions';

export function EditorFooter({
  totals,
  actions,
}: {
  totals: InvoiceTotals;
  actions: EditorActions;
}) {
  const { t } = useTranslation();
  const canSend = usePermission('invoices.send');
  return (
    <>
      <Row $justify="space-between" $gap={4} $wrap>
        <Column $gap={0}>
          <Text variant="strong">{t('common.total')}</Text>
          {totals.vatByRate.length > 0 && (
            <Text variant="caption" color="secondary">
              {t('invoiceEditor.includingVat', { amount: formatAmount(totals.vatTotal) })}
            </Text>
          )}
        </Column>
        <Amount value={totals.total} variant="title" aria-live="polite" />
      </Row>
      <Row>
        <Button
          label={t('invoiceEditor.preview')}
          icon={Eye}
          variant="secondary"
          requiresServer
          onPress={actions.previewDraft}
        />
        <Fill>
          {canSend ? (
            <Button
              label={t('invoiceEditor.send.action')}
              icon={Send}
              requiresServer
              onPress={actions.sendDraft}
            />
          ) : (
            <Button label={t('invoiceEditor.markReady')} icon={Check} onPress={actions.markReady} />
          )}
        </Fill>
      </Row>
      <OfflineHint message={t(`invoiceEditor.offline.${canSend ? 'send' : 'preview'}`)} />
    </>
  );
}
