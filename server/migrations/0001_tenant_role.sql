-- A role belongs to the cluster, so a migration of another database can have created it, or be
-- creating it at this moment.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'noonmark_tenant') THEN
    CREATE ROLE noonmark_tenant NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  IF NOT pg_has_role('noonmark_tenant', 'USAGE') THEN
    GRANT noonmark_tenant TO CURRENT_USER;
  END IF;
END $$;
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO noonmark_tenant;
--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE, DELETE
  ON invites, reset_codes, vessels, voyages, noon_reports, fuel_consumptions, remaining_on_board,
    bunkerings, vessel_years, period_locks
  TO noonmark_tenant;
--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE ON companies, members, media TO noonmark_tenant;
--> statement-breakpoint
-- Append-only tables.
GRANT SELECT, INSERT ON audit_entries, emission_factors, cii_references TO noonmark_tenant;
--> statement-breakpoint
GRANT SELECT (id, email, display_name, rank) ON users TO noonmark_tenant;
