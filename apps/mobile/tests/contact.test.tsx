import { network } from './fakeNetwork';
import { addDays, todayInOslo, type Person } from '@laeretid/domain';
import { act, cleanup, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { queryClient, useSession } from '@/services/api';

const server = 'https://kontor.example';
const person = { id: 'geir', orgId: 'firm', role: 'company_contact', name: 'Geir Haugen' } as Person;
const names = { apprenticeId: 'emma', apprenticeName: 'Emma Solberg', companyName: 'Haugen Bygg AS' };
const evaluation = {
  ...names,
  id: 'first',
  contractId: 'contract',
  contractStatus: 'active',
  periodNo: 1,
  dueDate: addDays(todayInOslo(), 5),
  status: 'scheduled',
  ratings: {},
  comments: {},
  summary: '',
  goals: '',
  updatedAt: '2026-01-01T00:00:00.000Z',
};
const contract = { ...names, id: 'contract', trade: 'Tømrerfaget', status: 'active', nextEvaluation: evaluation };

const press = (control: Parameters<typeof fireEvent.press>[0]) => act(async () => fireEvent.press(control));

afterEach(() => {
  cleanup();
  queryClient.clear();
});

test('a contact goes from Home to the form, is stopped by missing levels and saves a draft', async () => {
  network.answers = {
    [`POST ${server}/api/auth/login`]: { data: { token: 'token', person } },
    [`GET ${server}/api/me`]: { data: person },
    [`GET ${server}/api/home`]: { data: { view: 'own', contracts: [contract], unreadMessages: 0 } },
    [`GET ${server}/api/evaluations/first`]: { data: evaluation },
    [`PUT ${server}/api/evaluations/first`]: { data: { ...evaluation, status: 'draft' } },
  };
  useSession.setState({ server });
  renderRouter('./src/app');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'geir@example.no');
  fireEvent.changeText(screen.getByLabelText('Password'), 'three quiet hammers');
  await press(screen.getByRole('button', { name: 'Sign in' }));

  await press(await screen.findByRole('link', { name: 'Fill in the evaluation: Emma Solberg' }));
  await press((await screen.findAllByRole('radio', { name: /As expected/ }))[0]);
  fireEvent.changeText(screen.getByLabelText('Summary'), 'God start');
  await press(screen.getByRole('button', { name: 'Submit' }));
  expect(screen.getAllByText('Choose a level.')).toHaveLength(4);

  await press(screen.getByRole('button', { name: 'Save draft' }));
  const saved = () => network.requests.find(({ method }) => method === 'put');
  await waitFor(() => expect(saved()).toBeDefined());
  expect(JSON.parse(saved()?.data)).toMatchObject({ ratings: { skills: 3 }, summary: 'God start' });
});
