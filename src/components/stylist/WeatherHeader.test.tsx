import { act, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/createFakeApi';
import { pressButton, pressCheckbox, typeText } from '../../../test/interactions';
import { createUser } from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';
import type { TestOptions } from '../../../test/startAppStores';
import type { User } from '../../types/records';

const FORECAST = [
  { date: '2027-01-15', tempMax: 8, tempMin: 3, precipProb: 80, conditions: 'Rain', icon: 'rain' },
];
const IN_LEEDS = { locationMode: 'city', city: 'Leeds' } as const;

function renderWeather(userFields: Partial<User>, arrange?: TestOptions['arrange']): Promise<TestApp> {
  return renderApp({
    records: { user: [createUser(userFields)] },
    route: { name: 'Tabs', params: { screen: 'Stylist' } },
    arrange: (fakes) => {
      fakes.api.handle('GET /weather', ({ query }) =>
        query.get('city') === 'Atlantis' ? createErrorResponse(404, 'unknown_city') : { body: FORECAST },
      );
      arrange?.(fakes);
    },
  });
}

async function submitCity(city: string): Promise<void> {
  await pressButton(/^Weather/);
  typeText('City', city);
  await pressButton('Save city');
}

it('shows the forecast of the saved city', async () => {
  await renderWeather(IN_LEEDS);

  expect(
    await screen.findByRole('button', { name: 'Weather: high 8°C, low 3°C, Rain, 80% · Leeds' }),
  ).toBeOnTheScreen();
});

it('switches to Fahrenheit', async () => {
  await renderWeather(IN_LEEDS);

  await pressButton(/^Weather/);
  await pressCheckbox('Fahrenheit (°F)');
  await pressButton('Done');

  expect(screen.getByText('46°F / 37°')).toBeOnTheScreen();
});

it('stores and sends only rounded coordinates', async () => {
  const { api } = await renderWeather({});

  await screen.findByText('Rain, 80% · Near you');

  expect(api.requests.find(({ route }) => route === 'GET /weather')?.query.toString()).toBe(
    'lat=52.5&lon=13.4',
  );
  await waitFor(() => expect(api.getRecords('user')).toMatchObject([{ lat: 52.5, lon: 13.4 }]));
});

it('asks for a city when location access is denied', async () => {
  await renderWeather({}, ({ services }) => {
    jest.mocked(services.location.getCurrentLocation).mockResolvedValue({ status: 'denied' });
  });

  expect(await screen.findByText('Location is off. Enter your city.')).toBeOnTheScreen();
});

it('asks for a city when location access was revoked', async () => {
  await renderWeather({ lat: 52.5, lon: 13.4 }, ({ services }) => {
    jest.mocked(services.location.getPermissionStatus).mockResolvedValue('denied');
  });

  expect(await screen.findByText('Location is off. Enter your city.')).toBeOnTheScreen();
});

it('does not repeat a refused location prompt on the next refresh', async () => {
  const { services, getUserStores } = await renderWeather({}, ({ services }) => {
    jest.mocked(services.location.getCurrentLocation).mockResolvedValue({ status: 'denied' });
  });
  await screen.findByText('Location is off. Enter your city.');

  await act(() => getUserStores().weatherStore.actions.refreshWeather());

  expect(services.location.getCurrentLocation).toHaveBeenCalledTimes(1);
});

it('forgets the coordinates when a city is saved', async () => {
  const { api } = await renderWeather({ lat: 52.5, lon: 13.4 });

  await submitCity(' Bergen ');

  expect(await screen.findByText('Rain, 80% · Bergen')).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.getRecords('user')).toMatchObject([{ city: 'Bergen', lat: null, lon: null }]),
  );
});

it('says that a city is unknown and keeps the saved one', async () => {
  const { api } = await renderWeather(IN_LEEDS);

  await submitCity('Atlantis');

  expect(await screen.findByText(/We couldn’t find that city/)).toBeOnTheScreen();
  expect(api.getRecords('user')).toMatchObject([IN_LEEDS]);
});

it('shows a dash while the forecast is unavailable', async () => {
  await renderWeather(IN_LEEDS, ({ api }) => {
    api.handle('GET /weather', () => createErrorResponse(503, 'weather_unavailable'));
  });

  expect(await screen.findByText('—')).toBeOnTheScreen();
});

it('reuses a fresh forecast when the tab is opened again', async () => {
  const { api, navigate } = await renderWeather(IN_LEEDS);
  await screen.findByText('Rain, 80% · Leeds');

  await navigate({ name: 'Tabs', params: { screen: 'Closet' } });
  await navigate({ name: 'Tabs', params: { screen: 'Stylist' } });

  expect(api.requests.filter(({ route }) => route === 'GET /weather')).toHaveLength(1);
});
