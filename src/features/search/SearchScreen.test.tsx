import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';

async function submitSearch(text) {
  await pressButton('Search');
  await fillField('Search everything', text);
}

describe('SearchScreen', () => {
  it('opens a record that matches despite case and accents', async () => {
    const { seedRecord } = await renderApp();
    await seedRecord('task', { title: 'Book the Café' });
    await submitSearch('cafe');

    await pressButton('Book the Café');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Book the Café');
  });

  it('lists every match of one type on "See all"', async () => {
    const { seedRecord } = await renderApp();
    for (const index of [1, 2, 3, 4, 5])
      await seedRecord('diary_entry', { date: `2027-03-0${index}`, text: 'Rain' });
    await submitSearch('rain');

    await pressButton('See all diary entries');

    expect(await screen.findByText('1 March 2027')).toBeOnTheScreen();
  });

  it('shows "No results" when nothing matches', async () => {
    await renderApp();

    await submitSearch('zebra');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});
