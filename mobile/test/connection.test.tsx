import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { appPaths, SOCKET_HEARTBEAT_MS } from '@wirehand/core';
import { RECORD_ID } from '../../dev/mobile/src/stand-ins/fixtures';
import {
  CACHE_STORAGE_KEY,
  MAX_CACHE_CHARACTERS,
  serializeCache,
} from '../src/api/cache-persistence';
import { advanceTime, renderApp } from './render-app';

const TIMECARD_PATH = appPaths.timecard(RECORD_ID);

it('shows a spinner, then a retry banner once the server has taken 10 seconds', async () => {
  renderApp(appPaths.timecards, { connection: 'unresponsive' });
  await screen.findByLabelText('Loading');

  await advanceTime(9000);
  expect(screen.queryByText('Retry')).toBeNull();
  await advanceTime(2000);

  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

it('opens a cached timecard after an offline restart, with its actions disabled', async () => {
  renderApp(TIMECARD_PATH);
  await screen.findByText('Approve');
  await advanceTime(2000);
  screen.unmount();

  renderApp(TIMECARD_PATH, { connection: 'offline' });

  await screen.findByText(/You're offline. Last updated/);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Dispute' })).toBeDisabled();
});

it('treats a damaged cache as empty', async () => {
  const spies = ['error', 'warn'].map((method) => jest.spyOn(console, method).mockImplementation());
  await AsyncStorage.setItem(CACHE_STORAGE_KEY, '{"clientState":');

  renderApp(appPaths.jobs);

  expect(await screen.findByText('Panel upgrade')).toBeOnTheScreen();
  for (const spy of spies) spy.mockRestore();
});

it('bounds the stored cache, keeping the session and the newest data', () => {
  const createQuery = (name, dataUpdatedAt) => ({
    queryKey: [name],
    state: { dataUpdatedAt, data: 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4) },
  });

  const { clientState } = JSON.parse(
    serializeCache({
      clientState: {
        queries: [createQuery('getSession', 1), createQuery('older', 2), createQuery('newer', 3)],
      },
    }),
  );

  expect(clientState.queries.flatMap(({ queryKey }) => queryKey)).toEqual(['getSession', 'newer']);
});

it('returns to sign-in on a 401', async () => {
  renderApp(appPaths.jobs, {
    refusals: { listJobs: { status: 401, message: 'Sign in to continue.' } },
  });

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});

it('shows the reason for a 403', async () => {
  renderApp(appPaths.jobs, {
    refusals: { listJobs: { status: 403, message: 'Your account is suspended.' } },
  });

  expect(await screen.findByText('Your account is suspended.')).toBeOnTheScreen();
});

it('refreshes the screen on a socket event', async () => {
  const { server, socket } = renderApp(TIMECARD_PATH);
  await screen.findByText('Pending');
  server.fixtures.getTimecard = { ...server.fixtures.getTimecard, status: 'approved' };

  socket.emit({ type: 'timecard.updated', timecardId: RECORD_ID });

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

it('reconnects when a ping goes unanswered', async () => {
  const { socket } = renderApp(appPaths.dataDeletion);
  await screen.findByText('What is kept');

  await advanceTime(2 * SOCKET_HEARTBEAT_MS);

  expect(socket).toMatchObject({
    sentFrames: [{ type: 'authenticate' }, { type: 'ping' }],
    reconnectCount: 1,
  });
});

it('passes the auto-approval reminder to the PushGateway', async () => {
  const { socket, pushGateway } = renderApp(appPaths.home);
  await screen.findByText('Timecards to approve');

  socket.emit({ type: 'notification.new', notificationId: RECORD_ID });
  await advanceTime(1000);

  expect(pushGateway.register).toHaveBeenCalled();
  expect(pushGateway.notify).toHaveBeenCalledWith(
    RECORD_ID,
    expect.objectContaining({
      title: '1 timecard will be approved automatically',
      link: TIMECARD_PATH,
    }),
  );
});
