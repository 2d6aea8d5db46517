import {type NavigatorScreenParams, useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {ShipType} from '../../core/vessel/vesselSchemas';

export type MainTabParams = {
  Fleet: undefined;
  FleetReport: undefined;
  Settings: undefined;
};

export type VesselTabName = 'Voyages' | 'NoonReports' | 'Compliance';

export interface VesselYearParams {
  vesselId: string;
  year: number;
}

/** A report at the instant of an arrival or a departure. */
export interface PortReportOffer {
  kind: 'arrival' | 'departure';
  reportTime: string;
}

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  VesselDetail: {vesselId: string; tab?: VesselTabName; year?: number};
  VesselForm: {vesselId?: string};
  /** A new voyage follows `previousVoyageId`, or the latest voyage without it. */
  VoyageForm: {vesselId: string; voyageId?: string; isClosing?: boolean; previousVoyageId?: string};
  NoonReportDetail: {vesselId: string; reportId: string};
  /** `offers` are made after the report is saved. */
  NoonReportForm: {
    vesselId: string;
    reportId?: string;
    reportTime?: string;
    offers?: PortReportOffer[];
  };
  MonthReports: VesselYearParams & {month: number};
  PhotoViewer: {photoIds: string[]; initialIndex: number};
  SyncStatus: undefined;
  DcsDetail: VesselYearParams;
  EtsDetail: VesselYearParams;
  CiiDetail: VesselYearParams;
  PeriodLocks: undefined;
  PeriodLockForm: VesselYearParams;
  AuditLog: undefined;
  Members: undefined;
  MemberForm: {userId: string};
  InviteForm: undefined;
  ProfileForm: undefined;
  PasswordForm: undefined;
  EmissionFactors: undefined;
  EmissionFactorForm: {fuelType?: string};
  /** Without `version`, the current table. */
  CiiReference: {version?: number};
  /** Without `minCapacity`, a new row. */
  CiiRowForm: {shipType?: ShipType; minCapacity?: number};
  /** Without `year`, a new reduction factor. */
  CiiReductionForm: {year?: number};
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

/** Closes the screen after an awaited action, unless the user has left it meanwhile. */
export function closeScreen(navigation: RootNavigation): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
