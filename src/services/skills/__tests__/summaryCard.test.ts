import { createSummary } from '../summaryCard';

test('shows short values as figures, labelled by their parameter', () => {
  expect(
    createSummary({ prep_minutes: 0, isVegan: true }, 'Recipe').figures,
  ).toEqual([
    { label: 'Prep minutes', value: '0' },
    { label: 'Is vegan', value: '✓' },
  ]);
});

test('shows a list of labels and values as figures', () => {
  expect(
    createSummary({ facts: [{ label: 'Height', value: 330 }] }, 'Tower')
      .figures,
  ).toEqual([{ label: 'Height', value: '330' }]);
});

test('shows lists and long text as sections', () => {
  const toolArguments = {
    ingredients: [{ name: 'Flour', grams: 125 }, 'Salt'],
    tip: 'Rest the batter for an hour.',
  };

  expect(createSummary(toolArguments, 'Recipe').sections).toEqual([
    { heading: 'Ingredients', items: ['Flour · 125', 'Salt'] },
    { heading: 'Tip', items: ['Rest the batter for an hour.'] },
  ]);
});

test('leaves out empty values and falls back to the default title', () => {
  expect(createSummary({ title: ' ', steps: [], note: '' }, 'Recipe')).toEqual({
    title: 'Recipe',
    subtitle: '',
    figures: [],
    sections: [],
  });
});
