import { CompareQuotesScreen } from './screens/CompareQuotesScreen';
import { PaymentScheduleScreen } from './screens/PaymentScheduleScreen';
import { QuoteDetailScreen } from './screens/QuoteDetailScreen';
import { QuoteFormScreen } from './screens/QuoteFormScreen';

export { PaymentSummary } from './components/PaymentSummary';
export { QuoteList } from './components/QuoteList';

export const quotesScreens = {
  QuoteForm: QuoteFormScreen,
  QuoteDetail: QuoteDetailScreen,
  CompareQuotes: CompareQuotesScreen,
  PaymentSchedule: PaymentScheduleScreen,
};
