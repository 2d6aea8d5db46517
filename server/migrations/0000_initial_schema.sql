CREATE TYPE "public"."audit_action" AS ENUM('create', 'update', 'delete');--> statement-breakpoint
CREATE TYPE "public"."audit_entity" AS ENUM('company', 'member', 'invite', 'reset_code', 'vessel', 'voyage', 'noon_report', 'period_lock', 'emission_factor', 'cii_reference');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('admin', 'officer', 'viewer');--> statement-breakpoint
CREATE TYPE "public"."ets_exemption" AS ENUM('outermost_region', 'small_island', 'public_service');--> statement-breakpoint
CREATE TYPE "public"."fuel_consumer" AS ENUM('main_engine', 'auxiliary_engine', 'boiler', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('at_sea', 'at_berth', 'at_anchor');--> statement-breakpoint
CREATE TYPE "public"."fuel_measurement_method" AS ENUM('delivery_notes', 'flow_meters', 'tank_monitoring');--> statement-breakpoint
CREATE TYPE "public"."ice_class" AS ENUM('ia_super', 'ia', 'ib', 'ic');--> statement-breakpoint
CREATE TYPE "public"."ship_type" AS ENUM('bulk', 'tanker', 'container', 'general_cargo', 'gas', 'lng', 'roro', 'ropax', 'cruise', 'refrigerated_cargo', 'combination_carrier', 'vehicle_carrier', 'high_speed_ropax', 'other');--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"redirect_uri" text NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token_hash_key" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_previous_refresh_token_hash_key" UNIQUE("previous_refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"rank" text,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" uuid NOT NULL,
	"entity" "audit_entity" NOT NULL,
	"entity_id" text NOT NULL,
	"action" "audit_action" NOT NULL,
	"vessel_id" uuid,
	"vessel_name" text,
	"user_id" uuid NOT NULL,
	"at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"subject" text,
	"subject_user_id" uuid,
	"changes" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "companies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"code" text NOT NULL,
	"role" "member_role" NOT NULL,
	"vessel_ids" uuid[] NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"file_path" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "media_pkey" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"vessel_ids" uuid[] NOT NULL,
	"removed_at" timestamp(3) with time zone,
	CONSTRAINT "members_pkey" PRIMARY KEY("company_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid,
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bunkerings" (
	"company_id" uuid NOT NULL,
	"vessel_id" uuid NOT NULL,
	"report_time" timestamp(3) with time zone NOT NULL,
	"fuel_type" text NOT NULL,
	"tonnes" numeric(11, 3) NOT NULL,
	CONSTRAINT "bunkerings_pkey" PRIMARY KEY("company_id","vessel_id","report_time","fuel_type"),
	CONSTRAINT "tonnes_not_negative" CHECK (tonnes >= 0)
);
--> statement-breakpoint
ALTER TABLE "bunkerings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "fuel_consumptions" (
	"company_id" uuid NOT NULL,
	"vessel_id" uuid NOT NULL,
	"report_time" timestamp(3) with time zone NOT NULL,
	"fuel_type" text NOT NULL,
	"tonnes" numeric(11, 3) NOT NULL,
	"consumer" "fuel_consumer" NOT NULL,
	CONSTRAINT "fuel_consumptions_pkey" PRIMARY KEY("company_id","vessel_id","report_time","fuel_type","consumer"),
	CONSTRAINT "tonnes_not_negative" CHECK (tonnes >= 0)
);
--> statement-breakpoint
ALTER TABLE "fuel_consumptions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "noon_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"vessel_id" uuid NOT NULL,
	"voyage_id" uuid NOT NULL,
	"report_time" timestamp(3) with time zone NOT NULL,
	"status" "report_status" NOT NULL,
	"latitude" numeric(9, 6) NOT NULL,
	"longitude" numeric(9, 6) NOT NULL,
	"distance_nm" numeric(11, 3) NOT NULL,
	"hours_steamed" numeric(11, 3) NOT NULL,
	"cargo_tonnes" numeric(11, 3) NOT NULL,
	"shore_power_kwh" numeric(11, 3),
	"remarks" text,
	"photo_ids" uuid[] NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "noon_reports_report_time_key" UNIQUE("company_id","vessel_id","report_time"),
	CONSTRAINT "latitude_range" CHECK ("noon_reports"."latitude" between -90 and 90),
	CONSTRAINT "longitude_range" CHECK ("noon_reports"."longitude" between -180 and 180),
	CONSTRAINT "quantities_not_negative" CHECK (least(distance_nm, hours_steamed, cargo_tonnes, shore_power_kwh) >= 0)
);
--> statement-breakpoint
ALTER TABLE "noon_reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "remaining_on_board" (
	"company_id" uuid NOT NULL,
	"vessel_id" uuid NOT NULL,
	"report_time" timestamp(3) with time zone NOT NULL,
	"fuel_type" text NOT NULL,
	"tonnes" numeric(11, 3) NOT NULL,
	CONSTRAINT "remaining_on_board_pkey" PRIMARY KEY("company_id","vessel_id","report_time","fuel_type"),
	CONSTRAINT "tonnes_not_negative" CHECK (tonnes >= 0)
);
--> statement-breakpoint
ALTER TABLE "remaining_on_board" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "voyages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"vessel_id" uuid NOT NULL,
	"departure_port_name" text NOT NULL,
	"departure_country_code" text NOT NULL,
	"is_departure_eu_port" boolean NOT NULL,
	"departure_time" timestamp(3) with time zone NOT NULL,
	"arrival_port_name" text,
	"arrival_country_code" text,
	"is_arrival_eu_port" boolean,
	"arrival_time" timestamp(3) with time zone,
	"is_arrival_port_of_call" boolean NOT NULL,
	"ets_exemption" "ets_exemption",
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "voyages_vessel_key" UNIQUE("id","vessel_id","company_id"),
	CONSTRAINT "voyages_departure_time_key" UNIQUE("vessel_id","departure_time"),
	CONSTRAINT "arrival_after_departure" CHECK (arrival_time > departure_time),
	CONSTRAINT "arrival_port_complete" CHECK (num_nulls(arrival_port_name, arrival_country_code, is_arrival_eu_port) in (0, 3))
);
--> statement-breakpoint
ALTER TABLE "voyages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "cii_references" (
	"company_id" uuid NOT NULL,
	"rows" jsonb NOT NULL,
	"version" integer NOT NULL,
	"created_by" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "cii_references_pkey" PRIMARY KEY("company_id","version")
);
--> statement-breakpoint
ALTER TABLE "cii_references" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "emission_factors" (
	"company_id" uuid NOT NULL,
	"fuel_type" text NOT NULL,
	"name" text NOT NULL,
	"co2_factor" numeric NOT NULL,
	"ch4_factor" numeric NOT NULL,
	"n2o_factor" numeric NOT NULL,
	"version" integer NOT NULL,
	"created_by" uuid,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "emission_factors_pkey" PRIMARY KEY("company_id","fuel_type","version"),
	CONSTRAINT "co2_factor_range" CHECK ("emission_factors"."co2_factor" between 0 and 4),
	CONSTRAINT "ch4_factor_range" CHECK ("emission_factors"."ch4_factor" between 0 and 1),
	CONSTRAINT "n2o_factor_range" CHECK ("emission_factors"."n2o_factor" between 0 and 1)
);
--> statement-breakpoint
ALTER TABLE "emission_factors" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "period_locks" (
	"company_id" uuid NOT NULL,
	"vessel_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"locked_by" uuid NOT NULL,
	"locked_at" timestamp(3) with time zone NOT NULL,
	"has_changed_since_lock" boolean DEFAULT false NOT NULL,
	"fuel_types" text[] NOT NULL,
	"format_version" integer NOT NULL,
	"vessel_name" text NOT NULL,
	"imo_number" text NOT NULL,
	"ship_type" "ship_type" NOT NULL,
	"figures" json NOT NULL,
	"snapshot" json NOT NULL,
	"voyages" json NOT NULL,
	CONSTRAINT "period_locks_pkey" PRIMARY KEY("company_id","vessel_id","year")
);
--> statement-breakpoint
ALTER TABLE "period_locks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vessel_years" (
	"company_id" uuid NOT NULL,
	"vessel_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"format_version" integer NOT NULL,
	"summary" json NOT NULL,
	"details" json NOT NULL,
	CONSTRAINT "vessel_years_pkey" PRIMARY KEY("company_id","vessel_id","year")
);
--> statement-breakpoint
ALTER TABLE "vessel_years" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vessels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"imo_number" text NOT NULL,
	"ship_type" "ship_type" NOT NULL,
	"deadweight_tonnes" numeric(11, 3) NOT NULL,
	"gross_tonnage" numeric(11, 3) NOT NULL,
	"flag_country_code" text NOT NULL,
	"build_year" integer NOT NULL,
	"fuel_types" text[] NOT NULL,
	"photo_id" uuid,
	"is_archived" boolean DEFAULT false NOT NULL,
	"net_tonnage" numeric(11, 3),
	"main_engine_power_kw" numeric(11, 3),
	"auxiliary_engine_power_kw" numeric(11, 3),
	"attained_eedi" numeric(11, 3),
	"attained_eexi" numeric(11, 3),
	"ice_class" "ice_class",
	"fuel_measurement_method" "fuel_measurement_method",
	"main_engine_methane_slip_percent" numeric(11, 3),
	"auxiliary_engine_methane_slip_percent" numeric(11, 3),
	CONSTRAINT "vessels_company_key" UNIQUE("company_id","id"),
	CONSTRAINT "vessels_imo_number_key" UNIQUE("company_id","imo_number"),
	CONSTRAINT "capacity_positive" CHECK (deadweight_tonnes > 0 and gross_tonnage > 0)
);
--> statement-breakpoint
ALTER TABLE "vessels" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bunkerings" ADD CONSTRAINT "noon_report_fkey" FOREIGN KEY ("company_id","vessel_id","report_time") REFERENCES "public"."noon_reports"("company_id","vessel_id","report_time") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fuel_consumptions" ADD CONSTRAINT "noon_report_fkey" FOREIGN KEY ("company_id","vessel_id","report_time") REFERENCES "public"."noon_reports"("company_id","vessel_id","report_time") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "noon_reports" ADD CONSTRAINT "voyage_fkey" FOREIGN KEY ("voyage_id","vessel_id","company_id") REFERENCES "public"."voyages"("id","vessel_id","company_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remaining_on_board" ADD CONSTRAINT "noon_report_fkey" FOREIGN KEY ("company_id","vessel_id","report_time") REFERENCES "public"."noon_reports"("company_id","vessel_id","report_time") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voyages" ADD CONSTRAINT "vessel_fkey" FOREIGN KEY ("company_id","vessel_id") REFERENCES "public"."vessels"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cii_references" ADD CONSTRAINT "cii_references_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emission_factors" ADD CONSTRAINT "emission_factors_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "period_locks" ADD CONSTRAINT "vessel_fkey" FOREIGN KEY ("company_id","vessel_id") REFERENCES "public"."vessels"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vessel_years" ADD CONSTRAINT "vessel_fkey" FOREIGN KEY ("company_id","vessel_id") REFERENCES "public"."vessels"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vessels" ADD CONSTRAINT "vessels_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "audit_entries_company_index" ON "audit_entries" USING btree ("company_id","sequence_number");--> statement-breakpoint
CREATE INDEX "audit_entries_vessel_index" ON "audit_entries" USING btree ("vessel_id","sequence_number");--> statement-breakpoint
CREATE INDEX "audit_entries_entity_index" ON "audit_entries" USING btree ("entity_id","sequence_number");--> statement-breakpoint
CREATE INDEX "invites_company_index" ON "invites" USING btree ("company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_active_user_index" ON "members" USING btree ("user_id") WHERE removed_at is null;--> statement-breakpoint
CREATE INDEX "reset_codes_user_index" ON "reset_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "noon_reports_voyage_index" ON "noon_reports" USING btree ("voyage_id");--> statement-breakpoint
CREATE INDEX "period_locks_company_index" ON "period_locks" USING btree ("company_id","year");--> statement-breakpoint
CREATE INDEX "vessel_years_company_index" ON "vessel_years" USING btree ("company_id","year");--> statement-breakpoint
CREATE POLICY "tenant_members" ON "users" AS PERMISSIVE FOR SELECT TO public USING (id in (select user_id from members));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "audit_entries" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "companies" AS PERMISSIVE FOR ALL TO public USING (id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "invites" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "media" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "members" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "reset_codes" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "bunkerings" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "fuel_consumptions" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "noon_reports" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "remaining_on_board" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "voyages" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "cii_references" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "emission_factors" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "period_locks" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "vessel_years" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "vessels" AS PERMISSIVE FOR ALL TO public USING (company_id = (select nullif(current_setting('noonmark.company_id', true), '')::uuid));