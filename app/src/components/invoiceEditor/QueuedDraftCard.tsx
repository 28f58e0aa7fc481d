import type { Company } from '@treuva/domain/contract/company';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useGetCompanyQuery } from '../../services/company';
import type { DraftValues, LocalDraft } from '../../store/draftQueue/localDraft';
import { translateDraftFailure } from '../../store/draftQueue/translateDraftFailure';
import { useAppDispatch } from '../../store/hooks';
import { draftActions } from '../../store/slices/drafts';
import {
  Amount,
  Card,
  Chip,
  Column,
  Fill,
  IconButton,
  Row,
  Text,
  Touchable,
  useConfirm,
} from '../common';
import { useDraftTotals } from './useDraftTotals';

function DraftTotal({ company, values }: { company: Company; values: DraftValues }) {
  return <Amount value={useDraftTotals(company, values).totals.total} />;
}

function SyncChip({ isBlocked }: { isBlocked: boolean }) {
  const { t } = useTranslation();
  return isBlocked ? (
    <Chip label={t('invoiceEditor.queue.blocked')} tone="danger" icon={CircleAlert} />
  ) : (
    <Chip label={t('invoiceEditor.queue.waiting')} tone="attention" icon={CloudUpload} />
  );
}

export function QueuedDraftCard({ draft }: { draft: LocalDraft }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { data: company } = useGetCompanyQuery();
  const { localId, invoiceId, values, failure } = draft;
  const isBlocked = failure !== null || values.contact === null;

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('invoiceEditor.queue.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(draftActions.discardDraft({ localId }));
  }

  return (
    <Card $tone={isBlocked ? 'danger' : 'attention'}>
      <Row>
        <Fill>
          <Touchable onPress={() => navigation.navigate('InvoiceEditor', { invoiceId })}>
            <Column $gap={4}>
              <Text variant="strong" numberOfLines={2}>
                {values.contact?.name ?? t('invoiceEditor.queue.noCustomer')}
              </Text>
              <Row $wrap>
                {company && <DraftTotal company={company} values={values} />}
                <SyncChip isBlocked={isBlocked} />
              </Row>
              {failure && (
                <Text variant="caption" color="danger">
                  {translateDraftFailure(failure)}
                </Text>
              )}
            </Column>
          </Touchable>
        </Fill>
        <IconButton
          icon={Trash2}
          label={t('invoiceEditor.queue.discard')}
          color="secondary"
          onPress={discardDraft}
        />
      </Row>
    </Card>
  );
}
