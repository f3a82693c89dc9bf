import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { Fragment, type ReactElement, useMemo } from 'react';

import { QuoteCard } from './QuoteCard';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { Banner } from '../../../shared/ui/Banner';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { groupOverlappingQuotes } from '../domain/overlap';
import { useQuoteNames } from '../hooks/useQuoteNames';
import { useQuotes } from '../hooks/useQuotes';

export function QuoteList({ projectId }: { projectId: string }): ReactElement {
  const navigation = useRootNavigation();
  const quotes = useQuotes(projectId);
  const estimate = useEstimate(projectId);
  const { describeCategories } = useQuoteNames(projectId);
  const groups = useMemo(
    () => groupOverlappingQuotes(quotes, estimate),
    [quotes, estimate],
  );
  const withdrawnQuotes = quotes.filter(quote => quote.status === 'withdrawn');
  const addQuote = () => navigation.navigate('QuoteForm', { projectId });

  if (quotes.length === 0) {
    return (
      <ScreenScroll isRefreshable>
        <EmptyState
          illustration="quotes"
          title="Compare before you sign"
          message="Add each quote to see what it leaves out, and how it compares with your estimate."
          action={{ label: 'Add quote', icon: Plus, onPress: addQuote }}
        />
      </ScreenScroll>
    );
  }

  return (
    <>
      <ScreenScroll isRefreshable hasFloatingButton>
        {groups.map(([firstQuote, ...otherQuotes]) => {
          const group = [firstQuote, ...otherQuotes];
          const categoryIds = new Set(
            group.flatMap(quote => quote.items.map(item => item.categoryId)),
          );
          return (
            <Fragment key={firstQuote.id}>
              <SectionHeader
                variant="overline"
                title={
                  group.some(quote => quote.isMainContract)
                    ? 'Main contract'
                    : describeCategories([...categoryIds])
                }
              />
              {group.map(quote => (
                <QuoteCard key={quote.id} quote={quote} />
              ))}
              {otherQuotes.length > 0 ? (
                <Banner
                  icon={Scale}
                  title={`Compare ${group.length} quotes like for like`}
                  onPress={() =>
                    navigation.navigate('CompareQuotes', {
                      projectId,
                      quoteId: firstQuote.id,
                    })
                  }
                />
              ) : null}
            </Fragment>
          );
        })}
        {withdrawnQuotes.length > 0 ? (
          <SectionHeader variant="overline" title="Withdrawn" />
        ) : null}
        {withdrawnQuotes.map(quote => (
          <QuoteCard key={quote.id} quote={quote} />
        ))}
      </ScreenScroll>
      <FloatingButton label="Add quote" onPress={addQuote} />
    </>
  );
}
