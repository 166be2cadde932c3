import type { ProProduct } from '@/domain/entitlement';
import type { StoreProduct } from '@/services/billing/billing';

const DISPLAY_ORDER: readonly ProProduct[] = ['annual', 'monthly', 'lifetime'];
const MONTHS_PER_YEAR = 12;

export interface Plan extends StoreProduct {
  isCurrent: boolean;
  /** The saving over twelve monthly payments, rounded down. Null when there is none. */
  savingPercent: number | null;
}

function calculateAnnualSaving(products: readonly StoreProduct[]): number | null {
  const annual = products.find(({ product }) => product === 'annual');
  const monthly = products.find(({ product }) => product === 'monthly');
  if (!annual || !monthly) return null;
  const monthlyTotalMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const savedMicros = monthlyTotalMicros - annual.priceMicros;
  const savingPercent = Math.floor((100 * savedMicros) / monthlyTotalMicros);
  return savingPercent > 0 ? savingPercent : null;
}

/** Returns `products` in the order that the Paywall shows them. */
export function createPlans(
  products: readonly StoreProduct[],
  currentProduct: ProProduct | null,
): Plan[] {
  return DISPLAY_ORDER.flatMap((product) =>
    products.filter((storeProduct) => storeProduct.product === product),
  ).map((storeProduct) => ({
    ...storeProduct,
    isCurrent: storeProduct.product === currentProduct,
    savingPercent: storeProduct.product === 'annual' ? calculateAnnualSaving(products) : null,
  }));
}

/** Returns the plan of `chosenProduct`, else the first that can be bought, else the current one. */
export function findSelectedPlan(
  plans: readonly Plan[],
  chosenProduct: ProProduct | null,
): Plan | undefined {
  return (
    plans.find((plan) => plan.product === chosenProduct) ??
    plans.find((plan) => !plan.isCurrent) ??
    plans[0]
  );
}
