import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IsoDate, IsoMonth } from '@sonnensoll/core/calendar';
import type { Feature } from '@sonnensoll/core/subscription';

export type TabName = 'Overview' | 'History' | 'Flow' | 'Systems' | 'Settings';

export type TabParams = Record<TabName, undefined>;

export type WizardStep = 'address' | 'power' | 'roofs' | 'source';

export type ArticleName = 'disclaimer' | 'privacy' | 'terms' | 'help';

// React Navigation needs the implicit index signature of a type alias.
// eslint-disable-next-line @typescript-eslint/consistent-type-definitions
export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With parameters, it edits one step of an existing system. */
  SystemWizard: { systemId: string; step: WizardStep } | undefined;
  SystemDetails: { systemId: string };
  HouseAndSun: { systemId: string };
  Inverter: { systemId: string };
  MeterEntry: { systemId: string; editedDate?: IsoDate };
  MeterReadings: { systemId: string };
  YieldImport: { systemId: string };
  TypedMonths: { systemId: string };
  MonthDetails: { month: IsoMonth };
  Alert: { systemId: string; alertId: string };
  /** Without parameters, it lists the systems chosen in the switcher. */
  Alerts: { systemId: string } | undefined;
  ExcusedDays: { systemId: string };
  Strings: { systemId: string };
  NotificationSettings: undefined;
  Paywall: { feature?: Feature };
  SignIn: { reason: 'general' | 'purchase' | 'backup' | 'restore' };
  Account: undefined;
  Backup: undefined;
  Restore: undefined;
  Article: { name: ArticleName };
  DataSources: undefined;
  SoftwareLicenses: undefined;
  Diagnostics: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
