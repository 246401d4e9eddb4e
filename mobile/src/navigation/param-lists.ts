import type { NavigatorScreenParams } from '@react-navigation/native';
import type { JobFilter, TimecardFilter } from '@wirehand/core';

// React Navigation requires type aliases here: interfaces lack the implicit index signature.

export type TabParamList = {
  Home: undefined;
  Jobs: { filter?: JobFilter } | undefined;
  Timecards: { filter?: TimecardFilter; jobId?: string; weekStart?: string } | undefined;
  Invoices: undefined;
  Messages: undefined;
  Queue: undefined;
  Matching: undefined;
  Payroll: { weekStart?: string } | undefined;
};

export type StackParamList = {
  PostJob: { draftId?: string } | undefined;
  EditJob: { jobId: string };
  Job: { jobId: string };
  TraineeDocuments: { traineeId: string };
  ActivityMap: undefined;
  Timecard: { timecardId: string };
  Invoice: { invoiceId: string };
  Thread: { threadId: string };
  Notifications: undefined;
  Application: undefined;
  Settings: undefined;
  BusinessProfile: undefined;
  License: undefined;
  Team: undefined;
  PaymentMethod: undefined;
  EmailPreferences: undefined;
  DataDeletion: undefined;
  PlatformSettings: undefined;
  Contractor: { contractorId: string };
  JobMatching: { jobId: string };
  Trainees: undefined;
  AddTrainee: undefined;
  EditTrainee: { traineeId: string };
  Trainee: { traineeId: string };
  DeletionRequest: { userId: string };
};

export type RootParamList = StackParamList & { Tabs: NavigatorScreenParams<TabParamList> };
export type TabName = keyof TabParamList;

/** The props of a screen's component. */
export type ScreenParams<Name extends TabName | keyof StackParamList> = NonNullable<
  (TabParamList & StackParamList)[Name]
>;
