import type { Forecast } from '../../../shared/domain/totals/calculateForecast';

export interface ForecastTerm {
  label: string;
  description: string;
  cents: number;
}

/** Returns the terms that add up to the forecast. Quotes appear only once one is accepted. */
export function listForecastTerms(forecast: Forecast): ForecastTerm[] {
  const quoteTerms = [
    {
      label: 'Work now quoted',
      description: 'Taken out of the estimate',
      cents: -forecast.replacedCents,
    },
    {
      label: 'Accepted quotes',
      description: 'The prices you agreed',
      cents: forecast.acceptedQuotesCents,
    },
  ];
  return [
    {
      label: 'Estimate',
      description: 'Everything in your scope',
      cents: forecast.estimateCents,
    },
    ...quoteTerms.filter(term => term.cents !== 0),
    {
      label: 'Approved changes',
      description: 'Extras and savings',
      cents: forecast.approvedChangesCents,
    },
    {
      label: 'Purchases',
      description: 'Appliances, furniture, fees and other',
      cents: forecast.purchasesCents,
    },
  ];
}
