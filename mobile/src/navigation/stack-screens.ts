import { appPaths } from '@wirehand/core';
import { DataDeletionScreen } from '../screens/deletion/DataDeletionScreen';
import { DeletionRequestScreen } from '../screens/deletion/DeletionRequestScreen';
import { InvoiceScreen } from '../screens/invoices/InvoiceScreen';
import { EditJobScreen } from '../screens/job-form/EditJobScreen';
import { PostJobScreen } from '../screens/job-form/PostJobScreen';
import { JobScreen } from '../screens/jobs/JobScreen';
import { JobMatchingScreen } from '../screens/matching/JobMatchingScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ContractorScreen } from '../screens/queue/ContractorScreen';
import { BusinessProfileScreen } from '../screens/settings/BusinessProfileScreen';
import { EmailPreferencesScreen } from '../screens/settings/EmailPreferencesScreen';
import { LicenseScreen } from '../screens/settings/LicenseScreen';
import { PaymentMethodScreen } from '../screens/settings/PaymentMethodScreen';
import { PlatformSettingsScreen } from '../screens/settings/PlatformSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamScreen } from '../screens/settings/TeamScreen';
import { ActivityMapScreen } from '../screens/timecards/ActivityMapScreen';
import { TimecardScreen } from '../screens/timecards/TimecardScreen';
import { AddTraineeScreen, EditTraineeScreen } from '../screens/trainees/trainee-form-screens';
import { TraineeDocumentsScreen } from '../screens/trainees/TraineeDocumentsScreen';
import { TraineeScreen } from '../screens/trainees/TraineeScreen';
import { TraineesScreen } from '../screens/trainees/TraineesScreen';
import type { StackParamList } from './param-lists';
import type { ScreenDefinitions } from './ScreenHost';

export const STACK_SCREENS: ScreenDefinitions<StackParamList> = {
  PostJob: {
    Component: PostJobScreen,
    title: 'Post Job',
    area: 'jobs',
    access: 'activeMember',
    path: '/jobs/new',
  },
  EditJob: {
    Component: EditJobScreen,
    title: 'Edit job',
    area: 'jobs',
    access: 'activeMember',
    path: '/jobs/:jobId/edit',
  },
  Job: {
    Component: JobScreen,
    title: 'Job',
    area: 'jobs',
    access: 'activeMemberOrAdmin',
    path: appPaths.job(':jobId'),
  },
  TraineeDocuments: {
    Component: TraineeDocumentsScreen,
    title: 'Trainee documents',
    area: 'jobs',
    access: 'activeMemberOrAdmin',
    path: '/trainees/:traineeId/documents',
  },
  ActivityMap: {
    Component: ActivityMapScreen,
    title: 'Activity map',
    area: 'jobs',
    access: 'activeMemberOrAdmin',
    path: appPaths.activityMap,
  },
  Timecard: {
    Component: TimecardScreen,
    title: 'Timecard',
    area: 'timecards',
    access: 'activeMemberOrAdmin',
    path: appPaths.timecard(':timecardId'),
  },
  Invoice: {
    Component: InvoiceScreen,
    title: 'Invoice',
    area: 'money',
    access: 'invoiceViewer',
    path: appPaths.invoice(':invoiceId'),
  },
  Thread: {
    Component: ThreadScreen,
    title: 'Messages',
    area: 'timecards',
    access: 'user',
    path: appPaths.thread(':threadId'),
  },
  Notifications: {
    Component: NotificationsScreen,
    title: 'Notifications',
    area: 'brand',
    access: 'user',
    path: appPaths.notifications,
  },
  Application: {
    Component: OnboardingScreen,
    title: 'Application',
    area: 'brand',
    access: 'owner',
    path: '/application',
  },
  Settings: {
    Component: SettingsScreen,
    title: 'Settings',
    area: 'settings',
    access: 'user',
    path: appPaths.settings,
  },
  BusinessProfile: {
    Component: BusinessProfileScreen,
    title: 'Business profile',
    area: 'settings',
    access: 'owner',
    path: '/settings/profile',
  },
  License: {
    Component: LicenseScreen,
    title: 'License',
    area: 'settings',
    access: 'owner',
    path: appPaths.license,
  },
  Team: {
    Component: TeamScreen,
    title: 'Team',
    area: 'settings',
    access: 'owner',
    path: '/settings/team',
  },
  PaymentMethod: {
    Component: PaymentMethodScreen,
    title: 'Payment method',
    area: 'settings',
    access: 'owner',
    path: appPaths.paymentMethod,
  },
  EmailPreferences: {
    Component: EmailPreferencesScreen,
    title: 'Notifications',
    area: 'settings',
    access: 'user',
    path: '/settings/notifications',
  },
  DataDeletion: {
    Component: DataDeletionScreen,
    title: 'Data deletion',
    area: 'settings',
    access: 'member',
    path: appPaths.dataDeletion,
  },
  PlatformSettings: {
    Component: PlatformSettingsScreen,
    title: 'Platform settings',
    area: 'settings',
    access: 'admin',
    path: '/settings/platform',
  },
  Contractor: {
    Component: ContractorScreen,
    title: 'Contractor',
    area: 'brand',
    access: 'admin',
    path: appPaths.contractor(':contractorId'),
  },
  JobMatching: {
    Component: JobMatchingScreen,
    title: 'Matching',
    area: 'jobs',
    access: 'admin',
    path: appPaths.jobMatching(':jobId'),
  },
  Trainees: {
    Component: TraineesScreen,
    title: 'Trainees',
    area: 'jobs',
    access: 'admin',
    path: appPaths.trainees,
  },
  AddTrainee: {
    Component: AddTraineeScreen,
    title: 'Add trainee',
    area: 'jobs',
    access: 'admin',
    path: '/trainees/new',
  },
  EditTrainee: {
    Component: EditTraineeScreen,
    title: 'Edit trainee',
    area: 'jobs',
    access: 'admin',
    path: '/trainees/:traineeId/edit',
  },
  Trainee: {
    Component: TraineeScreen,
    title: 'Trainee',
    area: 'jobs',
    access: 'admin',
    path: appPaths.trainee(':traineeId'),
  },
  DeletionRequest: {
    Component: DeletionRequestScreen,
    title: 'Deletion request',
    area: 'settings',
    access: 'admin',
    path: appPaths.deletionRequest(':userId'),
  },
};
