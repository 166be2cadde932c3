import type { ProProduct } from '@/domain/entitlement';

import { createPlans, findSelectedPlan } from './plans';

const buildProduct = (product: ProProduct, priceMicros = 1) => ({
  product,
  priceMicros,
  displayPrice: String(priceMicros),
});
const ALL_PRODUCTS = [buildProduct('monthly'), buildProduct('annual'), buildProduct('lifetime')];

test('puts annual first and lifetime last', () => {
  const products = createPlans(ALL_PRODUCTS, null).map((plan) => plan.product);
  expect(products).toEqual(['annual', 'monthly', 'lifetime']);
});

test.each([
  [600, 50],
  [601, 49],
  [1200, null],
  [1300, null],
])('an annual price of %d against 100 a month has savingPercent %p', (price, expectedPercent) => {
  const [annual] = createPlans([buildProduct('monthly', 100), buildProduct('annual', price)], null);
  expect(annual?.savingPercent).toBe(expectedPercent);
});

test('claims no saving when monthly is not on sale', () => {
  expect(createPlans([buildProduct('annual')], null)).toMatchObject([{ savingPercent: null }]);
});

test('selects the first plan that the user does not own', () => {
  expect(findSelectedPlan(createPlans(ALL_PRODUCTS, 'annual'), null)?.product).toBe('monthly');
});

test('selects the current plan when no other is on sale', () => {
  const plans = createPlans([buildProduct('annual')], 'annual');
  expect(findSelectedPlan(plans, null)?.product).toBe('annual');
});
