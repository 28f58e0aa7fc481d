import type { VatPosting } from '@treuva/domain/contract/vat';
import { getFormNumber } from '@treuva/domain/vat/form';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen } from '../../components/common';
import { FigureSummary } from '../../components/vat/FigureSummary';
import { VatPostingCard } from '../../components/vat/VatPostingCard';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useListVatPostingsInfiniteQuery } from '../../services/vat';

export function VatPostingsScreen({ route }: ScreenProps<'VatPostings'>) {
  const { figure, ...period } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListVatPostingsInfiniteQuery(route.params);
  const number = getFormNumber(figure);
  const isUnassigned = figure === 'unassigned';
  const emptyKey = isUnassigned ? 'allAssigned' : 'empty';
  return (
    <Screen title={number ? t('vat.figure', { number }) : t('vat.postings.title')} layout="list">
      <PagedList<VatPosting>
        query={query}
        header={<FigureSummary period={period} figure={figure} />}
        renderItem={posting => <VatPostingCard posting={posting} />}
        emptyState={
          <EmptyState
            icon={isUnassigned ? CircleCheck : BookOpen}
            tone={isUnassigned ? 'good' : 'neutral'}
            title={t(`vat.postings.${emptyKey}.title`)}
            message={t(`vat.postings.${emptyKey}.message`)}
          >
            <Button label={t('vat.postings.back')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
