import { appPaths } from '@wirehand/core';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { MatchingScreen } from '../screens/matching/MatchingScreen';
import { ThreadsScreen } from '../screens/messages/ThreadsScreen';
import { PayrollScreen } from '../screens/payroll/PayrollScreen';
import { QueueScreen } from '../screens/queue/QueueScreen';
import { TimecardsScreen } from '../screens/timecards/TimecardsScreen';
import type { TabParamList } from './param-lists';
import type { ScreenDefinitions } from './ScreenHost';

export const TAB_SCREENS: ScreenDefinitions<TabParamList> = {
  Home: { Component: HomeScreen, title: 'Home', area: 'brand', access: 'user', path: '' },
  Jobs: {
    Component: JobsScreen,
    title: 'Jobs',
    area: 'jobs',
    access: 'activeMemberOrAdmin',
    path: appPaths.jobs,
  },
  Timecards: {
    Component: TimecardsScreen,
    title: 'Timecards',
    area: 'timecards',
    access: 'activeMemberOrAdmin',
    path: appPaths.timecards,
  },
  Invoices: {
    Component: InvoicesScreen,
    title: 'Invoices',
    area: 'money',
    access: 'invoiceViewer',
    path: appPaths.invoices,
  },
  Messages: {
    Component: ThreadsScreen,
    title: 'Messages',
    area: 'timecards',
    access: 'user',
    path: appPaths.messages,
  },
  Queue: {
    Component: QueueScreen,
    title: 'Queue',
    area: 'brand',
    access: 'admin',
    path: appPaths.queue,
  },
  Matching: {
    Component: MatchingScreen,
    title: 'Matching',
    area: 'jobs',
    access: 'admin',
    path: appPaths.matching,
  },
  Payroll: {
    Component: PayrollScreen,
    title: 'Payroll',
    area: 'money',
    access: 'admin',
    path: appPaths.payroll,
  },
};
