import { selectLabelledYears } from './yearAxis';

function selectYears(firstYear: number, lastYear: number, labelWidth = 40) {
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
  return selectLabelledYears(years, {
    columnWidth: 330 / years.length,
    labelWidth,
    maxOverflow: 14,
  });
}

test('labels every year when the labels fit', () => {
  expect(selectYears(2023, 2026)).toEqual([2023, 2024, 2025, 2026]);
});

test('labels every second year of 11', () => {
  expect(selectYears(2017, 2027)).toEqual([2018, 2020, 2022, 2024, 2026]);
});

test('labels the decades of 60 years', () => {
  expect(selectYears(1966, 2025)).toEqual([1970, 1980, 1990, 2000, 2010, 2020]);
});

test('omits a label that would leave the chart', () => {
  expect(selectYears(1900, 2026, 60)).toEqual([1950, 2000]);
});
