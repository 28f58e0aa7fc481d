import type { InvoiceLineValues } from '@treuva/domain/contract/invoices';
import { FREE_TEXT_LINE } from '@treuva/domain/invoices/lines';
import { MAX_INVOICE_LINES } from '@treuva/domain/invoices/schemas';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../../../environment';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useAppDispatch } from '../../../store/hooks';
import { draftActions } from '../../../store/slices/drafts';
import { Button, Fill, Notice, Row } from '../../common';
import { ItemPickerSheet } from './ItemPickerSheet';
import { LineSheet } from './LineSheet';

interface AddLineButtonsProps {
  localId: string;
  lineCount: number;
  showsVat: boolean;
}

/** The price starts empty so that it cannot be forgotten at 0.00. */
const NEW_LINE = { ...FREE_TEXT_LINE, unitPrice: '' };

export function AddLineButtons({ localId, lineCount, showsVat }: AddLineButtonsProps) {
  const { t } = useTranslation();
  const { device } = useEnvironment();
  const dispatch = useAppDispatch();
  const itemPicker = useDisclosure();
  const lineSheet = useDisclosure();

  function addLine(values: InvoiceLineValues) {
    dispatch(draftActions.upsertLine({ localId, line: { ...values, key: device.createUuid() } }));
  }

  if (lineCount >= MAX_INVOICE_LINES) {
    return <Notice message={t('invoiceEditor.lines.limit', { max: MAX_INVOICE_LINES })} />;
  }
  return (
    <Row>
      <Fill>
        <Button
          label={t('invoiceEditor.lines.addItem')}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={itemPicker.open}
        />
      </Fill>
      <Button
        label={t('invoiceEditor.lines.freeText')}
        icon={PenLine}
        variant="secondary"
        isCompact
        onPress={lineSheet.open}
      />
      {itemPicker.isOpen && <ItemPickerSheet onSelect={addLine} onClose={itemPicker.close} />}
      {lineSheet.isOpen && (
        <LineSheet line={NEW_LINE} showsVat={showsVat} onSave={addLine} onClose={lineSheet.close} />
      )}
    </Row>
  );
}
