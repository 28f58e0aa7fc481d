import type { VatReturn } from '@treuva/domain/contract/vat';
import { isZero } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { Button, Notice } from '../common';
import { useOpenFigure } from './useOpenFigure';

export function VatNotices({ vatReturn }: { vatReturn: VatReturn }) {
  const { t } = useTranslation();
  const canAssign = usePermission('books.write');
  const openFigure = useOpenFigure(vatReturn);
  const { status, unassignedCount, figures, payableTax } = vatReturn;
  const lastFiling = vatReturn.filings.at(-1);
  return (
    <>
      {status === 'overlapping' && <Notice message={t('errors.vat_period_overlaps')} />}
      {status === 'changed' && lastFiling && (
        <Notice
          tone="attention"
          message={t('vat.notices.changed', {
            filedTax: lastFiling.amounts.payableTax,
            payableTax,
          })}
        />
      )}
      {unassignedCount > 0 && (
        <Notice
          tone="attention"
          message={t('vat.notices.unassigned', { count: unassignedCount })}
          action={
            <Button
              label={canAssign ? t('vat.notices.assign') : t('vat.notices.view')}
              isCompact
              onPress={() => openFigure('unassigned')}
            />
          }
        />
      )}
      {!isZero(figures.excluded) && (
        <Notice
          message={t('vat.notices.excluded')}
          action={
            <Button
              label={t('vat.notices.view')}
              variant="link"
              isCompact
              onPress={() => openFigure('excluded')}
            />
          }
        />
      )}
    </>
  );
}
