import type { InvoiceLineValues } from '@treuva/domain/contract/invoices';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Amount, Button, DetailRow } from '../../common';
import { FormSheet } from '../../form';
import { LineFields } from './LineFields';
import { calculateTypedNet, useLineForm, type LineFormControl } from './useLineForm';

interface LineSheetProps<Line> {
  line: Line;
  showsVat: boolean;
  /** Called after `onClose`. */
  onSave: (line: Line) => void;
  /** Called after `onClose`. Leave it out for a new line. */
  onRemove?: () => void;
  onClose: () => void;
}

function TypedNetRow({ control }: { control: LineFormControl }) {
  const { t } = useTranslation();
  const net = calculateTypedNet(useWatch({ control }));
  return (
    <DetailRow label={t('common.amount')} isTotal>
      {net ? <Amount value={net} variant="heading" /> : '–'}
    </DetailRow>
  );
}

export function LineSheet<Line extends InvoiceLineValues>({
  line,
  showsVat,
  onSave,
  onRemove,
  onClose,
}: LineSheetProps<Line>) {
  const { t } = useTranslation();
  const form = useLineForm(line);
  return (
    <FormSheet
      title={t(`invoiceEditor.lines.${onRemove ? 'edit' : 'new'}`)}
      form={form}
      submitLabel={onRemove ? t('common.done') : t('invoiceEditor.lines.add')}
      worksOffline
      onSubmit={values => {
        onClose();
        onSave({ ...line, ...values });
      }}
      onClose={onClose}
    >
      <LineFields control={form.control} line={line} showsVat={showsVat} />
      <TypedNetRow control={form.control} />
      {onRemove && (
        <Button
          label={t('invoiceEditor.lines.remove')}
          icon={Trash2}
          variant="destructiveLink"
          isCompact
          onPress={() => {
            onClose();
            onRemove();
          }}
        />
      )}
    </FormSheet>
  );
}
