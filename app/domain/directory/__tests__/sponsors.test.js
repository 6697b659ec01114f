import { getLicenceWarning } from '../sponsors';

test('warns about a licence that omits the Skilled Worker route', () => {
  expect(getLicenceWarning([{ route: 'Creative Worker', rating: 'A' }])).toMatch('Not licensed');
});

test('warns about a B rating on the Skilled Worker route', () => {
  expect(getLicenceWarning([{ route: 'Skilled Worker', rating: 'B' }])).toMatch('B-rated');
});

test('ignores a B rating on another route', () => {
  const licences = [
    { route: 'Charity Worker', rating: 'B' },
    { route: 'Skilled Worker', rating: 'A' },
  ];

  expect(getLicenceWarning(licences)).toBeNull();
});
