import { screen } from '@testing-library/react-native';
import { RECORD_ID } from '../../dev/mobile/src/stand-ins/fixtures';
import { STACK_SCREENS } from '../src/navigation/stack-screens';
import { TAB_SCREENS } from '../src/navigation/tab-screens';
import { advanceTime, renderApp } from './render-app';

const EXPECTED_TEXTS = {
  Home: 'Timecards to approve',
  Jobs: 'Panel upgrade',
  Timecards: 'Marco D.',
  Invoices: 'Weekly spend',
  Messages: 'Hello',
  Queue: '987654',
  Matching: '1 seat to offer',
  Payroll: 'Build batch',
  PostJob: 'Save draft',
  EditJob: 'Save changes',
  Job: 'Pull wire.',
  TraineeDocuments: 'ID check',
  ActivityMap: 'Marco D.',
  Timecard: 'Exact time worked',
  Invoice: 'Subtotal',
  Thread: 'Hello',
  Notifications: 'New',
  Application: 'Step 1 of 4',
  Settings: 'Services agreement',
  BusinessProfile: 'Legal name',
  License: 'C-10 license 987654',
  Team: 'Dana Reyes',
  PaymentMethod: 'Visa ending in 4242',
  EmailPreferences: 'License expiry',
  DataDeletion: 'What is kept',
  PlatformSettings: 'Minimum hourly rate',
  Contractor: 'Card on file',
  JobMatching: 'Available',
  Trainees: 'Marco D.',
  AddTrainee: 'First name',
  EditTrainee: 'First name',
  Trainee: 'Issue token',
  DeletionRequest: 'Whole shop',
};

it.each(Object.entries({ ...TAB_SCREENS, ...STACK_SCREENS }))(
  'renders %s from its deep link',
  async (name, { path, access }) => {
    renderApp(path.replace(/:\w+/, RECORD_ID) || '/', {
      role: access === 'admin' ? 'admin' : 'owner',
    });

    expect(await screen.findByText(EXPECTED_TEXTS[name])).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.queryByText(/didn't load/)).toBeNull();
  },
);
