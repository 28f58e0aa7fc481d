import type { BankLine } from '@treuva/domain/bank/line';
import { useTranslation } from 'react-i18next';
import { LineDetailsCard } from '../../components/bank/LineDetailsCard';
import { ResolutionSection } from '../../components/bank/ResolutionSection';
import { ReviewActions } from '../../components/bank/ReviewActions';
import { Column, Notice, QueryView, Screen } from '../../components/common';
import { usePermission } from '../../hooks/usePermission';
import type { ScreenProps } from '../../navigation/routes';
import { useGetBankLineQuery } from '../../services/bank';

function LineContent({ line }: { line: BankLine }) {
  const { t } = useTranslation();
  const canResolve = usePermission('bank.write');
  return (
    <Column>
      <LineDetailsCard line={line} />
      {line.status === 'review' ? (
        <>
          {line.reviewReason && line.reviewReason !== 'debit' && (
            <Notice
              tone={line.reviewReason === 'possible_duplicate' ? 'attention' : 'brand'}
              message={t(`bank.reasons.${line.reviewReason}`)}
            />
          )}
          {canResolve && <ReviewActions line={line} />}
        </>
      ) : (
        <ResolutionSection line={line} canReopen={canResolve} />
      )}
    </Column>
  );
}

export function BankLineScreen({ route }: ScreenProps<'BankLine'>) {
  const { t } = useTranslation();
  const query = useGetBankLineQuery({ id: route.params.lineId });
  return (
    <Screen title={t('bank.line.title')}>
      <QueryView query={query}>{line => <LineContent line={line} />}</QueryView>
    </Screen>
  );
}
