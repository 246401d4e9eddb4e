import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FakeSocket } from '../../dev/mobile/src/stand-ins/fake-socket';
import { OWNER_SESSION, RECORD_ID } from '../../dev/mobile/src/stand-ins/fixtures';
import { InMemoryServer } from '../../dev/mobile/src/stand-ins/in-memory-server';
import { Linking } from 'react-native';
import { createApp } from '../src/create-app';
import { StripeCardSheet } from '../src/services/card-sheet/StripeCardSheet';
import { useAuthStore } from '../src/stores/auth-store';
import { useConnectivityStore } from '../src/stores/connectivity-store';

/** Renders the whole app, signed in and opened at `appPath` through a deep link. */
export function renderApp(appPath, { role = 'owner', ...serverState } = {}) {
  const server = Object.assign(new InMemoryServer(), serverState);
  const socket = new FakeSocket();
  const pushGateway = { register: jest.fn(), notify: jest.fn() };
  if (role === 'admin') server.fixtures.getSession = { ...OWNER_SESSION, role, contractor: null };

  jest.mocked(Linking.getInitialURL).mockResolvedValue(`wirehand:/${appPath}`);
  useAuthStore.setState({ credentials: { token: 'token', userId: RECORD_ID } });
  useConnectivityStore.setState({ isOnline: true });
  const App = createApp({
    apiUrl: 'https://wirehand.example',
    CardSheet: StripeCardSheet,
    httpAdapter: server.adapter,
    openSocket: socket.open,
    pushGateway,
  });
  render(<App />);
  return { server, socket, pushGateway };
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function listRequestBodies(server, routeName) {
  return server.requests
    .filter((request) => request.routeName === routeName)
    .map(({ body }) => body);
}
