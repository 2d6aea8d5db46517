import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({url: `/me`}),
      providesTags: ['ServerData'],
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.profilePatch,
      }),
      invalidatesTags: ['ServerData'],
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({url: `/me`, method: 'DELETE'}),
      invalidatesTags: ['ServerData'],
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: queryArg => ({
        url: `/me/password`,
        method: 'PUT',
        body: queryArg.passwordChange,
      }),
      invalidatesTags: ['ServerData'],
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: () => ({url: `/members`}),
      providesTags: ['ServerData'],
    }),
    updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PATCH',
        body: queryArg.memberPatch,
      }),
      invalidatesTags: ['ServerData'],
    }),
    deleteMember: build.mutation<DeleteMemberApiResponse, DeleteMemberApiArg>({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['ServerData'],
    }),
    createResetCode: build.mutation<CreateResetCodeApiResponse, CreateResetCodeApiArg>({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.userId))}/reset-code`,
        method: 'POST',
      }),
      invalidatesTags: ['ServerData'],
    }),
    listAuditEntries: build.query<ListAuditEntriesApiResponse, ListAuditEntriesApiArg>({
      query: queryArg => ({
        url: `/audit`,
        params: {
          vessel: queryArg.vessel,
          entityId: queryArg.entityId,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
      providesTags: ['ServerData'],
    }),
    createCompany: build.mutation<CreateCompanyApiResponse, CreateCompanyApiArg>({
      query: queryArg => ({
        url: `/companies`,
        method: 'POST',
        body: queryArg.companyInput,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getCompliance: build.query<GetComplianceApiResponse, GetComplianceApiArg>({
      query: queryArg => ({
        url: `/compliance`,
        params: {
          vessel: queryArg.vessel,
          year: queryArg.year,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getComplianceLog: build.query<GetComplianceLogApiResponse, GetComplianceLogApiArg>({
      query: queryArg => ({
        url: `/compliance/log`,
        params: {
          vessel: queryArg.vessel,
          year: queryArg.year,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getFleetReport: build.query<GetFleetReportApiResponse, GetFleetReportApiArg>({
      query: queryArg => ({
        url: `/fleet-report`,
        params: {
          year: queryArg.year,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getCiiReference: build.query<GetCiiReferenceApiResponse, GetCiiReferenceApiArg>({
      query: queryArg => ({
        url: `/cii-reference`,
        params: {
          version: queryArg.version,
        },
      }),
      providesTags: ['ServerData'],
    }),
    updateCiiReference: build.mutation<UpdateCiiReferenceApiResponse, UpdateCiiReferenceApiArg>({
      query: queryArg => ({
        url: `/cii-reference`,
        method: 'PUT',
        body: queryArg.ciiReferenceInput,
      }),
      invalidatesTags: ['ServerData'],
    }),
    listCiiReferenceVersions: build.query<
      ListCiiReferenceVersionsApiResponse,
      ListCiiReferenceVersionsApiArg
    >({
      query: () => ({url: `/cii-reference/versions`}),
      providesTags: ['ServerData'],
    }),
    listFactors: build.query<ListFactorsApiResponse, ListFactorsApiArg>({
      query: () => ({url: `/factors`}),
      providesTags: ['ServerData'],
    }),
    updateFactors: build.mutation<UpdateFactorsApiResponse, UpdateFactorsApiArg>({
      query: queryArg => ({
        url: `/factors`,
        method: 'PUT',
        body: queryArg.factorTableInput,
      }),
      invalidatesTags: ['ServerData'],
    }),
    listFactorVersions: build.query<ListFactorVersionsApiResponse, ListFactorVersionsApiArg>({
      query: () => ({url: `/factors/versions`}),
      providesTags: ['ServerData'],
    }),
    listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
      query: () => ({url: `/invites`}),
      providesTags: ['ServerData'],
    }),
    createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>({
      query: queryArg => ({
        url: `/invites`,
        method: 'POST',
        body: queryArg.inviteInput,
      }),
      invalidatesTags: ['ServerData'],
    }),
    deleteInvite: build.mutation<DeleteInviteApiResponse, DeleteInviteApiArg>({
      query: queryArg => ({
        url: `/invites/${encodeURIComponent(String(queryArg.code))}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['ServerData'],
    }),
    redeemInvite: build.mutation<RedeemInviteApiResponse, RedeemInviteApiArg>({
      query: queryArg => ({
        url: `/invites/redeem`,
        method: 'POST',
        body: queryArg.inviteRedemption,
      }),
      invalidatesTags: ['ServerData'],
    }),
    listLocks: build.query<ListLocksApiResponse, ListLocksApiArg>({
      query: queryArg => ({
        url: `/locks`,
        params: {
          year: queryArg.year,
        },
      }),
      providesTags: ['ServerData'],
    }),
    setLock: build.mutation<SetLockApiResponse, SetLockApiArg>({
      query: queryArg => ({
        url: `/locks`,
        method: 'PUT',
        body: queryArg.lockInput,
      }),
      invalidatesTags: ['ServerData'],
    }),
    listNoonReports: build.query<ListNoonReportsApiResponse, ListNoonReportsApiArg>({
      query: queryArg => ({
        url: `/noon-reports`,
        params: {
          vessel: queryArg.vessel,
          year: queryArg.year,
          month: queryArg.month,
          before: queryArg.before,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
      providesTags: ['ServerData'],
    }),
    createNoonReport: build.mutation<CreateNoonReportApiResponse, CreateNoonReportApiArg>({
      query: queryArg => ({
        url: `/noon-reports`,
        method: 'POST',
        body: queryArg.noonReportInput,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getNoonReport: build.query<GetNoonReportApiResponse, GetNoonReportApiArg>({
      query: queryArg => ({
        url: `/noon-reports/${encodeURIComponent(String(queryArg.id))}`,
      }),
      providesTags: ['ServerData'],
    }),
    updateNoonReport: build.mutation<UpdateNoonReportApiResponse, UpdateNoonReportApiArg>({
      query: queryArg => ({
        url: `/noon-reports/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.noonReportPatch,
      }),
      invalidatesTags: ['ServerData'],
    }),
    deleteNoonReport: build.mutation<DeleteNoonReportApiResponse, DeleteNoonReportApiArg>({
      query: queryArg => ({
        url: `/noon-reports/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['ServerData'],
    }),
    listVoyages: build.query<ListVoyagesApiResponse, ListVoyagesApiArg>({
      query: queryArg => ({
        url: `/voyages`,
        params: {
          vessel: queryArg.vessel,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
      providesTags: ['ServerData'],
    }),
    createVoyage: build.mutation<CreateVoyageApiResponse, CreateVoyageApiArg>({
      query: queryArg => ({
        url: `/voyages`,
        method: 'POST',
        body: queryArg.voyageInput,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getVoyage: build.query<GetVoyageApiResponse, GetVoyageApiArg>({
      query: queryArg => ({
        url: `/voyages/${encodeURIComponent(String(queryArg.id))}`,
      }),
      providesTags: ['ServerData'],
    }),
    updateVoyage: build.mutation<UpdateVoyageApiResponse, UpdateVoyageApiArg>({
      query: queryArg => ({
        url: `/voyages/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.voyagePatch,
      }),
      invalidatesTags: ['ServerData'],
    }),
    deleteVoyage: build.mutation<DeleteVoyageApiResponse, DeleteVoyageApiArg>({
      query: queryArg => ({
        url: `/voyages/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['ServerData'],
    }),
    listVessels: build.query<ListVesselsApiResponse, ListVesselsApiArg>({
      query: () => ({url: `/vessels`}),
      providesTags: ['ServerData'],
    }),
    createVessel: build.mutation<CreateVesselApiResponse, CreateVesselApiArg>({
      query: queryArg => ({
        url: `/vessels`,
        method: 'POST',
        body: queryArg.vesselInput,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getVessel: build.query<GetVesselApiResponse, GetVesselApiArg>({
      query: queryArg => ({
        url: `/vessels/${encodeURIComponent(String(queryArg.id))}`,
      }),
      providesTags: ['ServerData'],
    }),
    updateVessel: build.mutation<UpdateVesselApiResponse, UpdateVesselApiArg>({
      query: queryArg => ({
        url: `/vessels/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.vesselPatch,
      }),
      invalidatesTags: ['ServerData'],
    }),
    deleteVessel: build.mutation<DeleteVesselApiResponse, DeleteVesselApiArg>({
      query: queryArg => ({
        url: `/vessels/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['ServerData'],
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetProfileApiResponse = /** status 200  */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200  */ Profile;
export type UpdateProfileApiArg = {
  profilePatch: ProfilePatch;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type ListMembersApiResponse = /** status 200  */ Member[];
export type ListMembersApiArg = void;
export type UpdateMemberApiResponse = /** status 200  */ Member;
export type UpdateMemberApiArg = {
  userId: string;
  memberPatch: MemberPatch;
};
export type DeleteMemberApiResponse = unknown;
export type DeleteMemberApiArg = {
  userId: string;
};
export type CreateResetCodeApiResponse = /** status 201  */ ResetCode;
export type CreateResetCodeApiArg = {
  userId: string;
};
export type ListAuditEntriesApiResponse = /** status 200  */ AuditPage;
export type ListAuditEntriesApiArg = {
  vessel?: string;
  entityId?: string;
  limit?: number;
  cursor?: string;
};
export type CreateCompanyApiResponse = /** status 201  */ Profile;
export type CreateCompanyApiArg = {
  companyInput: CompanyInput;
};
export type GetComplianceApiResponse = /** status 200  */ Compliance;
export type GetComplianceApiArg = {
  vessel: string;
  year: number;
};
export type GetComplianceLogApiResponse = /** status 200  */ ComplianceLog;
export type GetComplianceLogApiArg = {
  vessel: string;
  year: number;
};
export type GetFleetReportApiResponse = /** status 200  */ FleetReport;
export type GetFleetReportApiArg = {
  year: number;
};
export type GetCiiReferenceApiResponse = /** status 200  */ CiiReference;
export type GetCiiReferenceApiArg = {
  version?: number;
};
export type UpdateCiiReferenceApiResponse = /** status 200  */ CiiReference;
export type UpdateCiiReferenceApiArg = {
  ciiReferenceInput: CiiReferenceInput;
};
export type ListCiiReferenceVersionsApiResponse = /** status 200  */ CiiReferenceVersion[];
export type ListCiiReferenceVersionsApiArg = void;
export type ListFactorsApiResponse = /** status 200  */ FactorTable;
export type ListFactorsApiArg = void;
export type UpdateFactorsApiResponse = /** status 200  */ FactorTable;
export type UpdateFactorsApiArg = {
  factorTableInput: FactorTableInput;
};
export type ListFactorVersionsApiResponse = /** status 200  */ FactorVersion[];
export type ListFactorVersionsApiArg = void;
export type ListInvitesApiResponse = /** status 200  */ Invite[];
export type ListInvitesApiArg = void;
export type CreateInviteApiResponse = /** status 201  */ Invite;
export type CreateInviteApiArg = {
  inviteInput: InviteInput;
};
export type DeleteInviteApiResponse = unknown;
export type DeleteInviteApiArg = {
  code: string;
};
export type RedeemInviteApiResponse = /** status 200  */ Profile;
export type RedeemInviteApiArg = {
  inviteRedemption: InviteRedemption;
};
export type ListLocksApiResponse = /** status 200  */ PeriodLock[];
export type ListLocksApiArg = {
  year: number;
};
export type SetLockApiResponse = /** status 200  */ PeriodLock;
export type SetLockApiArg = {
  lockInput: LockInput;
};
export type ListNoonReportsApiResponse = /** status 200  */ NoonReportPage;
export type ListNoonReportsApiArg = {
  vessel: string;
  year?: number;
  month?: number;
  before?: string;
  limit?: number;
  cursor?: string;
};
export type CreateNoonReportApiResponse =
  | /** status 200 The same user has already stored this id */ NoonReport
  | /** status 201  */ NoonReport;
export type CreateNoonReportApiArg = {
  noonReportInput: NoonReportInput;
};
export type GetNoonReportApiResponse = /** status 200  */ NoonReport;
export type GetNoonReportApiArg = {
  id: string;
};
export type UpdateNoonReportApiResponse = /** status 200  */ NoonReport;
export type UpdateNoonReportApiArg = {
  id: string;
  noonReportPatch: NoonReportPatch;
};
export type DeleteNoonReportApiResponse = unknown;
export type DeleteNoonReportApiArg = {
  id: string;
};
export type ListVoyagesApiResponse = /** status 200  */ VoyagePage;
export type ListVoyagesApiArg = {
  vessel: string;
  limit?: number;
  cursor?: string;
};
export type CreateVoyageApiResponse =
  /** status 200 The same user has already stored this id */ Voyage | /** status 201  */ Voyage;
export type CreateVoyageApiArg = {
  voyageInput: VoyageInput;
};
export type GetVoyageApiResponse = /** status 200  */ Voyage;
export type GetVoyageApiArg = {
  id: string;
};
export type UpdateVoyageApiResponse = /** status 200  */ Voyage;
export type UpdateVoyageApiArg = {
  id: string;
  voyagePatch: VoyagePatch;
};
export type DeleteVoyageApiResponse = unknown;
export type DeleteVoyageApiArg = {
  id: string;
};
export type ListVesselsApiResponse = /** status 200  */ Vessel[];
export type ListVesselsApiArg = void;
export type CreateVesselApiResponse = /** status 201  */ Vessel;
export type CreateVesselApiArg = {
  vesselInput: VesselInput;
};
export type GetVesselApiResponse = /** status 200  */ Vessel;
export type GetVesselApiArg = {
  id: string;
};
export type UpdateVesselApiResponse = /** status 200  */ Vessel;
export type UpdateVesselApiArg = {
  id: string;
  vesselPatch: VesselPatch;
};
export type DeleteVesselApiResponse = unknown;
export type DeleteVesselApiArg = {
  id: string;
};
export type Role = 'admin' | 'officer' | 'viewer';
export type Membership = {
  companyId: string;
  companyName: string;
  role: Role;
  vesselIds: string[];
  adminNames: string[];
};
export type Profile = {
  userId: string;
  email: string;
  displayName: string;
  rank: string | null;
  membership: Membership | null;
};
export type ApiErrorCode =
  | 'validation_failed'
  | 'invite_invalid'
  | 'unauthenticated'
  | 'forbidden'
  | 'edit_window_expired'
  | 'not_found'
  | 'duplicate_report_time'
  | 'duplicate_imo_number'
  | 'id_conflict'
  | 'version_conflict'
  | 'voyage_overlap'
  | 'has_reports'
  | 'last_admin'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'period_locked'
  | 'rate_limited'
  | 'internal_error'
  | 'database_unavailable';
export type FieldError = {
  /** Dotted path of the field, such as fuelConsumptions.0.tonnes */
  path: string;
  code: string;
  message: string;
};
export type Port = {
  name: string;
  countryCode: string;
  isEuPort: boolean;
};
export type VoyageRoute = {
  id: string;
  departurePort: Port;
  departureTime: string;
  arrivalPort: Port | null;
  arrivalTime: string | null;
};
export type ApiError = {
  statusCode: number;
  code: ApiErrorCode;
  message: string;
  fieldErrors?: FieldError[];
  conflictingVoyage?: VoyageRoute;
  lockedYears?: number[];
};
export type ProfilePatch = {
  displayName?: string;
  rank?: string | null;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type Member = {
  userId: string;
  email: string;
  displayName: string;
  rank: string | null;
  role: Role;
  vesselIds: string[];
};
export type MemberPatch = {
  role?: Role;
  vesselIds?: string[];
};
export type ResetCode = {
  code: string;
  expiresAt: string;
};
export type AuditEntity =
  | 'company'
  | 'member'
  | 'invite'
  | 'reset_code'
  | 'vessel'
  | 'voyage'
  | 'noon_report'
  | 'period_lock'
  | 'emission_factor'
  | 'cii_reference';
export type AuditAction = 'create' | 'update' | 'delete';
export type AuditChange = {
  field: string;
  oldValue: (string | number | boolean) | null;
  newValue: (string | number | boolean) | null;
};
export type AuditEntry = {
  id: string;
  entity: AuditEntity;
  entityId: string;
  action: AuditAction;
  vesselId: string | null;
  vesselName: string | null;
  userId: string;
  userName: string | null;
  at: string;
  /** Identifies the record, also after its deletion */
  subject: string | null;
  changes: AuditChange[];
};
export type AuditPage = {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type CompanyInput = {
  name: string;
};
export type ShipType =
  | 'bulk'
  | 'tanker'
  | 'container'
  | 'general_cargo'
  | 'gas'
  | 'lng'
  | 'roro'
  | 'ropax'
  | 'cruise'
  | 'refrigerated_cargo'
  | 'combination_carrier'
  | 'vehicle_carrier'
  | 'high_speed_ropax'
  | 'other';
export type VesselParticulars = {
  name: string;
  imoNumber: string;
  shipType: ShipType;
  deadweightTonnes: number;
  grossTonnage: number;
  flagCountryCode: string;
  buildYear: number;
  netTonnage: number | null;
  mainEnginePowerKw: number | null;
  auxiliaryEnginePowerKw: number | null;
  attainedEedi: number | null;
  attainedEexi: number | null;
  iceClass: ('ia_super' | 'ia' | 'ib' | 'ic' | null) | null;
  fuelMeasurementMethod: ('delivery_notes' | 'flow_meters' | 'tank_monitoring' | null) | null;
  mainEngineMethaneSlipPercent: number | null;
  auxiliaryEngineMethaneSlipPercent: number | null;
};
export type Finding =
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'report_gap';
      previousReportTime: string;
      gapHours: number;
    }
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'fuel_imbalance';
      fuelType: string;
      bunkeredTonnes: number;
      reportedTonnes: number;
      expectedTonnes: number;
      differenceTonnes: number;
    }
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'missing_delivery_note';
      bunkerings: {
        fuelType: string;
        tonnes: number;
      }[];
    }
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'hours_exceed_period';
      hoursSteamed: number;
      periodHours: number;
    }
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'implausible_speed';
      distanceNm: number;
      hoursSteamed: number;
    }
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'position_discontinuity';
      distanceNm: number;
      greatCircleNm: number;
    }
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'no_fuel_under_way';
      distanceNm: number;
    }
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'missing_arrival_report';
      hoursSteamed: number;
      arrivalTime: string | null;
    }
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'missing_departure_report';
      departureTime: string;
    }
  | {
      noonReportId: string;
      voyageId: string;
      reportTime: string;
      kind: 'at_sea_after_arrival';
      arrivalTime: string;
    };
export type ReportStatus = 'at_sea' | 'at_berth' | 'at_anchor';
export type Consumer = 'main_engine' | 'auxiliary_engine' | 'boiler' | 'other';
export type DcsConsumer = {
  consumer: Consumer;
  tonnes: number;
  notUnderWayTonnes: number;
};
export type DcsFuel = {
  fuelType: string;
  name: string;
  tonnes: number;
  notUnderWayTonnes: number;
  co2Factor: number;
  ch4Factor: number;
  n2oFactor: number;
  factorVersion: number;
  co2Tonnes: number;
  consumers: DcsConsumer[];
};
export type DcsMonth = {
  month: number;
  reportCount: number;
  distanceNm: number;
  hoursUnderWay: number;
  fuelTonnes: number;
  co2Tonnes: number;
  fuels: {
    fuelType: string;
    tonnes: number;
  }[];
};
export type FuelBalance = {
  fuelType: string;
  openingTime: string;
  closingTime: string;
  openingTonnes: number;
  bunkeredTonnes: number;
  closingTonnes: number;
  expectedTonnes: number;
  reportedTonnes: number;
  differenceTonnes: number;
  isBalanced: boolean;
};
export type FuelConsumption = {
  fuelType: string;
  consumer: Consumer;
  tonnes: number;
};
export type FuelQuantity = {
  fuelType: string;
  tonnes: number;
};
export type NoonReportRecord = {
  voyageId: string;
  reportTime: string;
  status: ReportStatus;
  latitude: number;
  longitude: number;
  distanceNm: number;
  hoursSteamed: number;
  cargoTonnes: number;
  shorePowerKwh: number | null;
  remarks: string | null;
  photoIds: string[];
  fuelConsumptions: FuelConsumption[];
  remainingOnBoard: FuelQuantity[];
  bunkerings: FuelQuantity[];
  id: string;
  vesselId: string;
};
export type YearEndSplit = {
  report: NoonReportRecord;
  periodStartTime: string;
  yearFraction: number;
};
export type DcsResult = {
  isInScope: boolean;
  dueDate: string;
  co2Tonnes: number;
  fuelTonnes: number;
  distanceNm: number;
  distanceUnderWayNm: number;
  distanceNotUnderWayNm: number;
  hoursUnderWay: number;
  ladenDistanceNm: number;
  transportWorkTonneNm: number;
  shorePowerKwh: number;
  reportCount: number;
  reportedDayCount: number;
  elapsedDayCount: number;
  isYearEndCovered: boolean;
  dayStatuses: (ReportStatus | null)[];
  fuels: DcsFuel[];
  consumers: DcsConsumer[];
  months: DcsMonth[];
  fuelBalances: FuelBalance[];
  yearEndSplits: YearEndSplit[];
};
export type EtsCategory =
  | 'eu_to_eu'
  | 'eu_berth'
  | 'eu_to_non_eu'
  | 'non_eu_to_eu'
  | 'non_eu'
  | 'exempt'
  | 'arrival_unknown';
export type EtsExemption = 'outermost_region' | 'small_island' | 'public_service';
export type EtsLegResult = {
  category: EtsCategory;
  scopeFactor: number;
  startPortOfCall: Port;
  endPortOfCall: Port | null;
  hasIntermediateStop: boolean;
  exemption: EtsExemption | null;
  voyageId: string;
  kind: 'departure_stay' | 'voyage' | 'arrival_stay';
  departurePort: Port;
  departureTime: string;
  arrivalPort: Port | null;
  arrivalTime: string | null;
  fuelTonnes: number;
  co2Tonnes: number;
  inScopeCo2Tonnes: number;
};
export type EtsResult = {
  isInScope: boolean;
  outOfScopeReason: ('under_5000_gt' | 'before_2024' | null) | null;
  isProvisional: boolean;
  phaseInFactor: number;
  inScopeCo2Tonnes: number;
  taxableTonnes: number;
  ch4N2oCo2eTonnes: number;
  unburntLngCo2Tonnes: number;
  iceClassDeductionTonnes: number;
  allowanceTonnes: number;
  surrenderDate: string;
  categories: {
    category: EtsCategory;
    co2Tonnes: number;
    inScopeCo2Tonnes: number;
  }[];
  voyages: EtsLegResult[];
};
export type CiiStatus = 'rated' | 'no_data' | 'no_distance' | 'reference_missing';
export type CapacityBasis = 'dwt' | 'gt';
export type CiiRating = 'A' | 'B' | 'C' | 'D' | 'E';
export type CiiRequirement = {
  referenceCapacity: number;
  coefficientA: number;
  exponentC: number;
  referenceCii: number;
  reductionPercent: number;
  requiredCii: number;
  ratingBoundaries: number[];
  ratingLimits: number[];
};
export type CiiYearRating = {
  year: number;
  attainedCii: number;
  requiredCii: number;
  rating: CiiRating;
};
export type CiiResult = {
  status: CiiStatus;
  isIndicative: boolean;
  capacity: number;
  capacityBasis: CapacityBasis;
  attainedCii: number | null;
  requiredCii: number | null;
  rating: CiiRating | null;
  referenceVersion: number;
  requirement: CiiRequirement | null;
  marginPercent: number | null;
  correctivePlanReason: ('rated_e' | 'rated_d_three_years' | null) | null;
  months: {
    month: number;
    attainedCii: number | null;
  }[];
  earlierYears: CiiYearRating[];
  projections: CiiYearRating[];
};
export type Compliance = {
  year: number;
  calculatedAt: string;
  hasData: boolean;
  vessel: VesselParticulars;
  findings: Finding[];
  dcs: DcsResult;
  ets: EtsResult;
  cii: CiiResult;
  vesselId: string;
  isLocked: boolean;
  hasChangedSinceLock: boolean;
  lockedBy: string | null;
  lockedByName: string | null;
  lockedAt: string | null;
};
export type ComplianceLogEntry = {
  report: NoonReportRecord;
  yearFraction: number;
};
export type VoyageRecord = {
  id: string;
  departurePort: Port;
  departureTime: string;
  arrivalPort: Port | null;
  arrivalTime: string | null;
  vesselId: string;
  isArrivalPortOfCall: boolean;
  etsExemption: EtsExemption | null;
};
export type ComplianceLog = {
  compliance: Compliance;
  entries: ComplianceLogEntry[];
  voyages: VoyageRecord[];
};
export type FleetReportRow = {
  year: number;
  hasData: boolean;
  findingCount: number;
  co2Tonnes: number;
  fuelTonnes: number;
  distanceNm: number;
  isEtsInScope: boolean;
  etsTaxableTonnes: number;
  ciiStatus: CiiStatus;
  isCiiIndicative: boolean;
  attainedCii: number | null;
  requiredCii: number | null;
  ciiRating: CiiRating | null;
  vesselId: string;
  name: string;
  imoNumber: string;
  shipType: ShipType;
  isArchived: boolean;
  isLocked: boolean;
  hasChangedSinceLock: boolean;
};
export type FleetTotals = {
  co2Tonnes: number;
  etsTaxableTonnes: number;
  fuelTonnes: number;
  distanceNm: number;
  ratings: {
    rating: CiiRating;
    vesselCount: number;
  }[];
};
export type FleetReport = {
  year: number;
  calculatedAt: string;
  vessels: FleetReportRow[];
  totals: FleetTotals;
};
export type CiiReferenceRow = {
  shipType: ShipType;
  capacityBasis: CapacityBasis;
  minCapacity: number;
  referenceCapacity?: number | null;
  coefficientA: number;
  exponentC: number;
  ratingBoundaries: number[];
  reductionPercentByYear: {
    [key: string]: number;
  };
};
export type CiiReference = {
  version: number;
  createdAt: string;
  createdByName: string | null;
  rows: CiiReferenceRow[];
};
export type CiiReferenceInput = {
  rows: CiiReferenceRow[];
  /** If sent, it must be the current version */
  baseVersion?: number;
};
export type CiiReferenceVersion = {
  version: number;
  createdAt: string;
  createdByName: string | null;
};
export type EmissionFactor = {
  fuelType: string;
  name: string;
  co2Factor: number;
  ch4Factor: number;
  n2oFactor: number;
  version: number;
  lockedYears: number[];
};
export type FactorTable = {
  factors: EmissionFactor[];
};
export type EmissionFactorInput = {
  fuelType: string;
  name: string;
  co2Factor: number;
  ch4Factor?: number;
  n2oFactor?: number;
};
export type FactorTableInput = {
  factors: EmissionFactorInput[];
};
export type FactorVersion = {
  fuelType: string;
  name: string;
  co2Factor: number;
  ch4Factor: number;
  n2oFactor: number;
  version: number;
  createdAt: string;
  createdByName: string | null;
};
export type Invite = {
  code: string;
  role: Role;
  vesselIds: string[];
  expiresAt: string;
};
export type InviteInput = {
  role: Role;
  vesselIds?: string[];
};
export type InviteRedemption = {
  code: string;
};
export type PeriodLock = {
  vesselId: string;
  vesselName: string;
  year: number;
  isLocked: boolean;
  hasChangedSinceLock: boolean;
  lockedBy: string | null;
  lockedByName: string | null;
  lockedAt: string | null;
  hasData: boolean;
  findingCount: number;
};
export type LockInput = {
  vesselId: string;
  year: number;
  isLocked: boolean;
  reason?: string;
};
export type NoonReport = {
  voyageId: string;
  reportTime: string;
  status: ReportStatus;
  latitude: number;
  longitude: number;
  distanceNm: number;
  hoursSteamed: number;
  cargoTonnes: number;
  shorePowerKwh: number | null;
  remarks: string | null;
  photoIds: string[];
  fuelConsumptions: FuelConsumption[];
  remainingOnBoard: FuelQuantity[];
  bunkerings: FuelQuantity[];
  id: string;
  vesselId: string;
  co2Tonnes: number;
  findings: Finding[];
  photoUrls: string[];
  createdBy: string;
  createdByName: string | null;
  createdAt: string;
  updatedAt: string;
  version: number;
};
export type NoonReportPage = {
  items: NoonReport[];
  nextCursor: string | null;
};
export type NoonReportInput = {
  voyageId: string;
  reportTime: string;
  status: ReportStatus;
  latitude: number;
  longitude: number;
  distanceNm: number;
  hoursSteamed: number;
  cargoTonnes: number;
  shorePowerKwh?: number | null;
  remarks?: string | null;
  photoIds?: string[];
  fuelConsumptions: FuelConsumption[];
  remainingOnBoard?: FuelQuantity[];
  bunkerings?: FuelQuantity[];
  id: string;
  vesselId: string;
};
export type NoonReportPatch = {
  voyageId?: string;
  reportTime?: string;
  status?: ReportStatus;
  latitude?: number;
  longitude?: number;
  distanceNm?: number;
  hoursSteamed?: number;
  cargoTonnes?: number;
  shorePowerKwh?: number | null;
  remarks?: string | null;
  photoIds?: string[];
  fuelConsumptions?: FuelConsumption[];
  remainingOnBoard?: FuelQuantity[];
  bunkerings?: FuelQuantity[];
  version: number;
};
export type VoyageStatus = 'open' | 'closed' | 'locked';
export type EtsScope = {
  category: EtsCategory;
  scopeFactor: number;
  startPortOfCall: Port;
  endPortOfCall: Port | null;
  hasIntermediateStop: boolean;
  exemption: EtsExemption | null;
};
export type Voyage = {
  id: string;
  departurePort: Port;
  departureTime: string;
  arrivalPort: Port | null;
  arrivalTime: string | null;
  vesselId: string;
  isArrivalPortOfCall: boolean;
  etsExemption: EtsExemption | null;
  status: VoyageStatus;
  version: number;
  etsScope: EtsScope;
  co2Tonnes: number;
  portStayCo2Tonnes: number;
};
export type VoyagePage = {
  items: Voyage[];
  nextCursor: string | null;
};
export type VoyageInput = {
  departurePort: Port;
  departureTime: string;
  arrivalPort?: Port | null;
  arrivalTime?: string | null;
  isArrivalPortOfCall?: boolean;
  etsExemption?: EtsExemption | null;
  id: string;
  vesselId: string;
};
export type VoyagePatch = {
  departurePort?: Port;
  departureTime?: string;
  arrivalPort?: Port | null;
  arrivalTime?: string | null;
  isArrivalPortOfCall?: boolean;
  etsExemption?: EtsExemption | null;
  version: number;
};
export type Vessel = {
  id: string;
  name: string;
  imoNumber: string;
  shipType: ShipType;
  deadweightTonnes: number;
  grossTonnage: number;
  flagCountryCode: string;
  buildYear: number;
  netTonnage: number | null;
  mainEnginePowerKw: number | null;
  auxiliaryEnginePowerKw: number | null;
  attainedEedi: number | null;
  attainedEexi: number | null;
  iceClass: ('ia_super' | 'ia' | 'ib' | 'ic' | null) | null;
  fuelMeasurementMethod: ('delivery_notes' | 'flow_meters' | 'tank_monitoring' | null) | null;
  mainEngineMethaneSlipPercent: number | null;
  auxiliaryEngineMethaneSlipPercent: number | null;
  fuelTypes: string[];
  photoId: string | null;
  isArchived: boolean;
  ciiRating: CiiRating | null;
  currentVoyage: VoyageRoute | null;
  latestReportTime: string | null;
  latestReportStatus: ReportStatus | null;
  firstDataYear: number | null;
  lockedYears: number[];
};
export type VesselInput = {
  name: string;
  imoNumber: string;
  shipType: ShipType;
  deadweightTonnes: number;
  grossTonnage: number;
  flagCountryCode: string;
  buildYear: number;
  fuelTypes: string[];
  photoId?: string | null;
  isArchived?: boolean;
  netTonnage?: number | null;
  mainEnginePowerKw?: number | null;
  auxiliaryEnginePowerKw?: number | null;
  attainedEedi?: number | null;
  attainedEexi?: number | null;
  iceClass?: ('ia_super' | 'ia' | 'ib' | 'ic' | null) | null;
  fuelMeasurementMethod?: ('delivery_notes' | 'flow_meters' | 'tank_monitoring' | null) | null;
  mainEngineMethaneSlipPercent?: number | null;
  auxiliaryEngineMethaneSlipPercent?: number | null;
};
export type VesselPatch = {
  name?: string;
  imoNumber?: string;
  shipType?: ShipType;
  deadweightTonnes?: number;
  grossTonnage?: number;
  flagCountryCode?: string;
  buildYear?: number;
  fuelTypes?: string[];
  photoId?: string | null;
  isArchived?: boolean;
  netTonnage?: number | null;
  mainEnginePowerKw?: number | null;
  auxiliaryEnginePowerKw?: number | null;
  attainedEedi?: number | null;
  attainedEexi?: number | null;
  iceClass?: ('ia_super' | 'ia' | 'ib' | 'ic' | null) | null;
  fuelMeasurementMethod?: ('delivery_notes' | 'flow_meters' | 'tank_monitoring' | null) | null;
  mainEngineMethaneSlipPercent?: number | null;
  auxiliaryEngineMethaneSlipPercent?: number | null;
};
export const {
  useGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useChangePasswordMutation,
  useListMembersQuery,
  useUpdateMemberMutation,
  useDeleteMemberMutation,
  useCreateResetCodeMutation,
  useListAuditEntriesQuery,
  useCreateCompanyMutation,
  useGetComplianceQuery,
  useGetComplianceLogQuery,
  useGetFleetReportQuery,
  useGetCiiReferenceQuery,
  useUpdateCiiReferenceMutation,
  useListCiiReferenceVersionsQuery,
  useListFactorsQuery,
  useUpdateFactorsMutation,
  useListFactorVersionsQuery,
  useListInvitesQuery,
  useCreateInviteMutation,
  useDeleteInviteMutation,
  useRedeemInviteMutation,
  useListLocksQuery,
  useSetLockMutation,
  useListNoonReportsQuery,
  useCreateNoonReportMutation,
  useGetNoonReportQuery,
  useUpdateNoonReportMutation,
  useDeleteNoonReportMutation,
  useListVoyagesQuery,
  useCreateVoyageMutation,
  useGetVoyageQuery,
  useUpdateVoyageMutation,
  useDeleteVoyageMutation,
  useListVesselsQuery,
  useCreateVesselMutation,
  useGetVesselQuery,
  useUpdateVesselMutation,
  useDeleteVesselMutation,
} = injectedRtkApi;
